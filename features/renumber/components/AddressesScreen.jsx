import { useDeferredValue, useState } from 'react';
import { FlatList, View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import { listStyles } from '../../../components/listStyles';
import MeshDrawing from '../../../components/MeshDrawing';
import NoMatchingDevices from '../../../components/NoMatchingDevices';
import OfflineNotice from '../../../components/OfflineNotice';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { searchDevices } from '../../../utils/devices';
import useListedDevices from '../hooks/useListedDevices';
import { useOpenPlan } from '../hooks/useRenumbering';
import useSelection from '../hooks/useSelection';
import { deviceLine, linesWithGaps } from '../utils/addressLines';
import { closeGapsDraft, swapDraft } from '../utils/drafts';
import AddressRow from './AddressRow';
import GapLine from './GapLine';
import NumberFromSheet from './NumberFromSheet';
import RenumberNotice from './RenumberNotice';
import SelectionBar from './SelectionBar';

// `listActions` are another feature's buttons, shown at the top of the list.
export default function AddressesScreen({ listActions }) {
    const devices = useListedDevices();
    const openPlan = useOpenPlan();
    const { selected, toggle, add, clear } = useSelection(devices);
    const [search, setSearch] = useState('');
    const [isNumbering, setIsNumbering] = useState(false);
    const found = searchDevices(devices, useDeferredValue(search));

    if (devices.length === 0) {
        return (
            <Screen title="Addresses">
                {listActions}
                <EmptyState
                    picture={<MeshDrawing empty />}
                    title="Every address is free"
                    text="Add devices from Home, then come back here to put them in order."
                />
            </Screen>
        );
    }

    const ticked = new Set(selected);
    const hasUnticked = found.some((device) => !ticked.has(device));

    function renderLine({ item: { gap, device } }) {
        if (gap) return <GapLine {...gap} />;
        const { hwId, name, address } = device;
        return (
            <AddressRow
                hwId={hwId}
                name={name}
                address={address}
                isSelected={ticked.has(device)}
                onToggle={toggle}
            />
        );
    }

    function previewNumbering(draft) {
        setIsNumbering(false);
        openPlan(draft);
    }

    return (
        <Screen
            title="Addresses"
            right={
                <PillButton
                    kind="text"
                    compact
                    label="Select all"
                    disabled={!hasUnticked}
                    onPress={() => add(found)}
                />
            }
            scrolls={false}
            footer={
                <SelectionBar
                    count={selected.length}
                    onClear={clear}
                    onSwap={() => openPlan(swapDraft(...selected))}
                    onCloseGaps={() => openPlan(closeGapsDraft(selected, devices))}
                    onNumberFrom={() => setIsNumbering(true)}
                />
            }
        >
            <FlatList
                // Between the matches of a search, a gap would not mean that the addresses are free.
                data={found.length === devices.length ? linesWithGaps(devices) : found.map(deviceLine)}
                renderItem={renderLine}
                initialNumToRender={14}
                windowSize={7}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={listStyles.content}
                ListHeaderComponent={
                    <View style={listStyles.heading}>
                        <SearchField value={search} onChangeText={setSearch} />
                        {listActions}
                        <OfflineNotice text="Renumbering needs the gateway." />
                        <RenumberNotice />
                    </View>
                }
                ListEmptyComponent={NoMatchingDevices}
            />
            {isNumbering && (
                <NumberFromSheet
                    selected={selected}
                    devices={devices}
                    onDraft={previewNumbering}
                    onClose={() => setIsNumbering(false)}
                />
            )}
        </Screen>
    );
}
