import { useCallback, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import Hint from '../../../components/Hint';
import { listStyles } from '../../../components/listStyles';
import { useAdapters } from '../../../hooks/useApp';
import { describeQuantity } from '../../../utils/readings';
import SensorOrderRow from './SensorOrderRow';

// The library would otherwise fade the lifted row, and its text with it.
const LIFTED = { opacity: 1 };
const NO_DRAG = { from: 0, to: 0 };

// The list calls its drag handlers on the UI thread. This passes the position over to `handler`.
function useDragHandler(handler) {
    return useCallback(
        ({ index }) => {
            'worklet';
            scheduleOnRN(handler, index);
        },
        [handler],
    );
}

// `rows` holds { sensor, newIndex }, and `children` go above them. `onReorder` gets the sensors' ids.
export default function SensorOrderList({ rows, disabled, onReorder, children }) {
    const { haptics } = useAdapters();
    const [drag, setDrag] = useState(NO_DRAG);

    const lift = useCallback(
        (position) => {
            haptics.medium();
            setDrag({ from: position, to: position });
        },
        [haptics],
    );
    const pass = useCallback(
        (position) => {
            haptics.selection();
            setDrag(({ from }) => ({ from, to: position }));
        },
        [haptics],
    );
    const onDragStart = useDragHandler(lift);
    const onIndexChange = useDragHandler(pass);

    function drop({ from, to }) {
        haptics.light();
        const { label } = describeQuantity(rows[from].sensor.quantity);
        AccessibilityInfo.announceForAccessibility(`${label} gets index ${rows[to].newIndex}`);
        setDrag(NO_DRAG);
        onReorder(reorderItems(rows, from, to).map((row) => row.sensor.id));
    }

    // During a drag, each row shows the index that it would get if the finger let go now.
    const ifDropped = reorderItems(rows, drag.from, drag.to);
    const renderRow = ({ item, index }) => (
        <SensorOrderRow
            sensor={item.sensor}
            newIndex={rows[ifDropped.indexOf(item)].newIndex}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            disabled={disabled}
            onStep={(step) => drop({ from: index, to: index + step })}
        />
    );

    return (
        <ReorderableList
            data={rows}
            keyExtractor={(row) => row.sensor.id}
            renderItem={renderRow}
            // A drag can pass only rows that have been measured, and there are at most 32.
            initialNumToRender={rows.length}
            dragEnabled={!disabled}
            shouldUpdateActiveItem
            cellAnimations={LIFTED}
            contentContainerStyle={listStyles.content}
            ListHeaderComponent={<View style={listStyles.heading}>{children}</View>}
            ListFooterComponent={<Hint>Each sensor keeps its readings and chart.</Hint>}
            onDragStart={onDragStart}
            onIndexChange={onIndexChange}
            onReorder={drop}
        />
    );
}
