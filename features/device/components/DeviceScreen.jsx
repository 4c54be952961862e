import { useRouter } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import DeviceGone from '../../../components/DeviceGone';
import Divider from '../../../components/Divider';
import OfflineNotice from '../../../components/OfflineNotice';
import OnlineDot from '../../../components/OnlineDot';
import OutputRow from '../../../components/OutputRow';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import SectionHeading from '../../../components/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useDevice, useIsConnected } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import AddressCard from './AddressCard';
import SensorRow from './SensorRow';

export default function DeviceScreen({ deviceId }) {
    const router = useRouter();
    const device = useDevice(deviceId);
    const isConnected = useIsConnected();
    if (!device) return <DeviceGone />;

    const disabled = !isConnected || !isBonded(device);
    return (
        <Screen>
            <View>
                <ThemedText type="title" role="heading">
                    {device.name}
                </ThemedText>
                <OnlineDot device={device} detail={device.hwId} />
            </View>
            <OfflineNotice />
            <AddressCard device={device} disabled={disabled} />

            {device.sensors.length > 0 && (
                <>
                    <SectionHeading title="Sensors">
                        {device.sensors.length > 1 && (
                            <PillButton
                                kind="text"
                                compact
                                icon="swap-vertical"
                                label="Renumber sensors"
                                disabled={disabled}
                                onPress={() => router.navigate(`/device/${deviceId}/sensors`)}
                            />
                        )}
                    </SectionHeading>
                    <Card>
                        {device.sensors.map((sensor, position) => (
                            <Fragment key={sensor.id}>
                                {position > 0 && <Divider />}
                                <SensorRow device={device} sensor={sensor} disabled={disabled} />
                            </Fragment>
                        ))}
                    </Card>
                </>
            )}

            {device.outputs.length > 0 && (
                <>
                    <SectionHeading title="Outputs" />
                    <Card style={styles.outputs}>
                        {device.outputs.map((output) => (
                            <OutputRow key={output.id} device={device} output={output} />
                        ))}
                    </Card>
                </>
            )}

            <PillButton
                kind="quiet"
                icon="swap-horizontal"
                label="Replace device"
                disabled={disabled}
                onPress={() => router.navigate({ pathname: '/add-device', params: { replaces: deviceId } })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    outputs: { gap: 0, paddingVertical: spacing.sm },
});
