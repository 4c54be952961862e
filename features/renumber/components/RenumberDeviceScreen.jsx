import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AddressMap from '../../../components/AddressMap';
import BackButton from '../../../components/BackButton';
import DeviceGone from '../../../components/DeviceGone';
import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import OfflineNotice from '../../../components/OfflineNotice';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import ThemedText from '../../../components/ThemedText';
import { useBonds } from '../../../hooks/useBonds';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { holdersAmong } from '../../../services/bonding/bonds';
import { ADDRESS_RANGE_TEXT, addressProblem } from '../../../utils/addresses';
import { parseWholeNumber } from '../../../utils/numbers';
import useBondedDevices from '../hooks/useBondedDevices';
import useSaveAndGoBack from '../hooks/useSaveAndGoBack';
import { moveDevice } from '../services/moveDevice';
import AddressUsedNotice from './AddressUsedNotice';
import CurrentAddress from './CurrentAddress';

function AddressForm({ device, devices }) {
    const network = useNetwork();
    const isConnected = useIsConnected();
    const scroller = useRef(null);
    const holders = holdersAmong(devices, useBonds());
    const [text, setText] = useState('');

    const address = parseWholeNumber(text);
    const holderOf = (wanted) =>
        holders.find((other) => other.hwId !== device.hwId && other.address === wanted);
    const holder = holderOf(address);
    const canMove = isConnected && !addressProblem(address, holders);

    const move = useSaveAndGoBack((options) => moveDevice(network, device.id, address, options), {
        value: address,
        savedText: `${device.name} is now at address ${address}`,
        failedTitle: `Could not renumber ${device.name}`,
    });
    const isLocked = !isConnected || move.busy;

    function pick(picked) {
        Keyboard.dismiss();
        setText(String(picked));
        // The holder is named above the map.
        if (holderOf(picked)) scroller.current.scrollTo({ y: 0 });
    }

    function submit() {
        Keyboard.dismiss();
        if (canMove) move.run();
    }

    const footer = (
        <>
            <ErrorNotice error={move.error} />
            {canMove && !move.error && (
                <ThemedText type="note" color="inkSoft" centered>
                    {device.name} moves from {device.address} to {address}
                </ThemedText>
            )}
            <PillButton
                label={move.isChecking ? 'Checking…' : 'Renumber'}
                disabled={!canMove && !move.busy}
                busy={move.busy}
                onPress={submit}
            />
        </>
    );

    return (
        <Screen
            left={<BackButton icon="close" label="Close" />}
            title={`Renumber ${device.name}`}
            scrollRef={scroller}
            footer={footer}
        >
            <OfflineNotice text="Renumbering needs the gateway." />
            <Row style={styles.addresses}>
                <CurrentAddress address={device.address} />
                <TextField
                    label="New address"
                    value={text}
                    suffix={ADDRESS_RANGE_TEXT}
                    problem={text.trim() === '' ? null : addressProblem(address, [])}
                    help={address === device.address && !move.busy && 'That is its current address'}
                    keyboardType="number-pad"
                    editable={!isLocked}
                    style={styles.field}
                    onChangeText={setText}
                    onSubmitEditing={submit}
                />
            </Row>
            {holder && (
                <AddressUsedNotice
                    device={device}
                    holder={holder}
                    holders={holders}
                    canSwap={devices.includes(holder)}
                    onPick={pick}
                />
            )}
            {isConnected && !device.online && (
                <Hint icon="access-point-off" color="warning">
                    This device is offline. It must answer to move.
                </Hint>
            )}
            <AddressMap
                holders={holders}
                current={device.address}
                chosen={address}
                disabled={isLocked}
                onPick={pick}
            />
        </Screen>
    );
}

export default function RenumberDeviceScreen({ deviceId }) {
    const devices = useBondedDevices();
    const device = devices.find(({ id }) => id === deviceId);
    return device ? <AddressForm device={device} devices={devices} /> : <DeviceGone />;
}

const styles = StyleSheet.create({
    addresses: { alignItems: 'flex-start' },
    field: { flex: 1 },
});
