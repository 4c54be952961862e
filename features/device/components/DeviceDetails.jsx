import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listStyles } from '../../../components/listStyles';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import Screen from '../../../components/Screen';
import { spacing, typeScale } from '../../../constants/theme';
import { useIsConnected } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import AddressCard from './AddressCard';
import DeviceActions from './DeviceActions';
import DeviceHeading from './DeviceHeading';
import OutputsCard from './OutputsCard';
import SensorCard from './SensorCard';
import SensorsHeading from './SensorsHeading';

export default function DeviceDetails({ device, onUnbond, onForget }) {
    const disabled = !useIsConnected() || !isBonded(device);
    const [isNameScrolledAway, setIsNameScrolledAway] = useState(false);

    const top = (
        <View style={styles.section}>
            <DeviceHeading device={device} />
            {isBonded(device) ? (
                <OfflineNotice overValues />
            ) : (
                <Notice
                    title="The gateway no longer lists this device"
                    text="If it is bonded again, it keeps its name and readings."
                    actions={[{ label: 'Remove device', icon: 'trash-can-outline', onPress: onForget }]}
                />
            )}
            <AddressCard device={device} disabled={disabled} />
            <SensorsHeading device={device} disabled={disabled} />
        </View>
    );
    const bottom = (
        <View style={styles.section}>
            <OutputsCard device={device} />
            <DeviceActions device={device} onUnbond={onUnbond} />
        </View>
    );

    // A device may have 32 sensors, so only the charts on and near the screen are drawn.
    return (
        <Screen title={isNameScrolledAway && device.name} scrolls={false}>
            <FlatList
                data={device.sensors}
                keyExtractor={(sensor) => sensor.id}
                renderItem={({ item }) => (
                    <View style={styles.section}>
                        <SensorCard device={device} sensor={item} disabled={disabled} />
                    </View>
                )}
                initialNumToRender={2}
                maxToRenderPerBatch={1}
                windowSize={3}
                ListHeaderComponent={top}
                ListFooterComponent={bottom}
                contentContainerStyle={listStyles.content}
                onScroll={({ nativeEvent }) =>
                    setIsNameScrolledAway(nativeEvent.contentOffset.y > typeScale.title.lineHeight)
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md, paddingBottom: spacing.md },
});
