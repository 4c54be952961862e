import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DeviceGone from '../../../components/DeviceGone';
import DeviceIdentity from '../../../components/DeviceIdentity';
import DiscardGuard from '../../../components/DiscardGuard';
import ErrorNotice from '../../../components/ErrorNotice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SectionHeading from '../../../components/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { sizes } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';
import { useDevice, useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import useSaveAndGoBack from '../hooks/useSaveAndGoBack';
import { reorderSensors } from '../services/reorderSensors';
import { assignIndexes, changesIndex } from '../utils/sensorOrder';
import SensorOrderList from './SensorOrderList';

function SensorOrderForm({ device }) {
    const network = useNetwork();
    const isConnected = useIsConnected();
    const [sensorIds, setSensorIds] = useState([]);

    // Until the user moves a row, and if the device gains or loses a sensor, the order is the device's own.
    const chosenRows = assignIndexes(device.sensors, sensorIds);
    const rows = chosenRows ?? device.sensors.map((sensor) => ({ sensor, newIndex: sensor.index }));
    const changedCount = rows.filter(changesIndex).length;

    const save = useSaveAndGoBack((options) => reorderSensors(network, device.id, sensorIds, options), {
        value: sensorIds,
        savedText: 'Sensors renumbered',
        failedTitle: `Check the sensor order of ${device.name}`,
    });
    // Two probes that read alike can be told apart by warming one and reading again.
    const read = useAction(() => network.readDevice(device.id));
    // A save that could not be confirmed may turn out to have worked.
    const isInChosenOrder = chosenRows !== null && changedCount === 0;
    const saveError = isInChosenOrder ? null : save.error;
    const error = saveError ?? read.error;
    const isLocked = !isConnected || save.busy;

    const readButton = (
        <PillButton
            kind="text"
            compact
            icon="refresh"
            label="Read"
            disabled={isLocked}
            busy={read.busy}
            onPress={read.run}
        />
    );
    const footer = (
        <>
            <ErrorNotice error={error} />
            {changedCount > 0 && !error && (
                <ThemedText type="note" color="inkMuted" centered>
                    {changedCount} of {rows.length} sensors get a new index
                </ThemedText>
            )}
            <Row wraps>
                <PillButton
                    kind="quiet"
                    icon="arrow-u-left-top"
                    label="Reset"
                    disabled={changedCount === 0 || save.busy}
                    grow
                    onPress={() => setSensorIds([])}
                />
                <PillButton
                    icon="check"
                    label={save.isChecking ? 'Checking…' : 'Save'}
                    disabled={!save.busy && (changedCount === 0 || !isConnected)}
                    busy={save.busy}
                    grow
                    onPress={save.run}
                />
            </Row>
        </>
    );

    return (
        <Screen right={readButton} scrolls={false} footer={footer}>
            <SensorOrderList key={rows.length} rows={rows} disabled={isLocked} onReorder={setSensorIds}>
                <PageHeading
                    title="Renumber sensors"
                    text="Drag a handle to change the order. The new indexes are saved to the device."
                />
                <OfflineNotice text="Renumbering needs the gateway." />
                <DeviceIdentity device={device} detail={countOf(rows.length, 'sensor')} />
                <SectionHeading title="Sensor">
                    <ThemedText type="overline" color="inkMuted" aria-hidden style={styles.indexesHeading}>
                        Old → new
                    </ThemedText>
                </SectionHeading>
            </SensorOrderList>
            <DiscardGuard
                hasChanges={changedCount > 0 && !save.busy}
                title="Discard the new order?"
                text={saveError ? 'The device has not confirmed it.' : 'It has not been saved to the device.'}
            />
        </Screen>
    );
}

export default function RenumberSensorsScreen({ deviceId }) {
    const device = useDevice(deviceId);
    return device && isBonded(device) ? <SensorOrderForm device={device} /> : <DeviceGone />;
}

const styles = StyleSheet.create({
    indexesHeading: { paddingRight: sizes.touch },
});
