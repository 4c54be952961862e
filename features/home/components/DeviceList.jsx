import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { listStyles } from '../../../components/listStyles';
import NoMatchingDevices from '../../../components/NoMatchingDevices';
import { palette, spacing } from '../../../constants/theme';
import useIsWide from '../../../hooks/useIsWide';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded, searchDevices } from '../../../utils/devices';
import { idsOf } from '../../../utils/ids';
import DeviceCounts from './DeviceCounts';
import DeviceLine from './DeviceLine';
import UnbondedHeading from './UnbondedHeading';
import UnbondedRow from './UnbondedRow';

const CLEAR_OF_ADD_BUTTON = 110;

// The list holds only ids, and each card watches its own device. A reading therefore redraws one card.
function toLines(bondedIds, unbondedIds, columns) {
    const lines = [];
    for (let start = 0; start < bondedIds.length; start += columns) {
        const [firstId, secondId] = bondedIds.slice(start, start + columns);
        lines.push({ key: firstId, Line: DeviceLine, props: { firstId, secondId, columns } });
    }
    if (unbondedIds.length > 0) {
        lines.push({ key: 'unbonded', Line: UnbondedHeading, props: { deviceIds: unbondedIds } });
    }
    return [
        ...lines,
        ...unbondedIds.map((deviceId) => ({ key: deviceId, Line: UnbondedRow, props: { deviceId } })),
    ];
}

const renderLine = ({ item: { Line, props } }) => (
    <View style={styles.line}>
        <Line {...props} />
    </View>
);

function useFoundIds(search, { bonded }) {
    return useNetworkState((state) => {
        const group = state.devices.filter((device) => isBonded(device) === bonded);
        return idsOf(searchDevices(group, search));
    });
}

export default function DeviceList({ heading, search }) {
    const network = useNetwork();
    const columns = useIsWide() ? 2 : 1;
    const bondedIds = useFoundIds(search, { bonded: true });
    const unbondedIds = useFoundIds(search, { bonded: false });
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refresh() {
        setIsRefreshing(true);
        await network.readAll();
        setIsRefreshing(false);
    }

    return (
        <FlatList
            testID="device-list"
            data={toLines(bondedIds, unbondedIds, columns)}
            renderItem={renderLine}
            initialNumToRender={6}
            maxToRenderPerBatch={6}
            windowSize={7}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[listStyles.content, styles.content]}
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={refresh}
                    tintColor={palette.accent}
                    colors={[palette.accent]}
                    progressBackgroundColor={palette.raised}
                />
            }
            ListHeaderComponent={
                <View style={styles.heading}>
                    {heading}
                    <DeviceCounts shownCount={bondedIds.length} />
                </View>
            }
            ListEmptyComponent={NoMatchingDevices}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: CLEAR_OF_ADD_BUTTON },
    heading: { gap: spacing.md, paddingBottom: spacing.sm },
    line: { paddingBottom: spacing.md },
});
