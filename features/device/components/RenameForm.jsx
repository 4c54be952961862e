import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import DeviceIdentity from '../../../components/DeviceIdentity';
import DiscardGuard from '../../../components/DiscardGuard';
import ErrorNotice from '../../../components/ErrorNotice';
import ForgetSheet from '../../../components/ForgetSheet';
import FormField from '../../../components/FormField';
import OfflineNotice from '../../../components/OfflineNotice';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import useAction from '../../../hooks/useAction';
import useGoBack from '../../../hooks/useGoBack';
import { useIsConnected, useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { cleanName, nameHolder, nameLength, nameProblem } from '../../../utils/names';
import { renameDevice } from '../services/renameDevice';

export default function RenameForm({ device }) {
    const network = useNetwork();
    const isConnected = useIsConnected();
    const goBack = useEffectEvent(useGoBack());
    const { control, handleSubmit, trigger } = useForm({
        defaultValues: { name: device.name },
        mode: 'onChange',
    });
    const name = useWatch({ control, name: 'name' });
    const [deviceToForget, setDeviceToForget] = useState(null);
    const [isSaved, setIsSaved] = useState(false);

    const othersIn = (state) => state.devices.filter((other) => other.id !== device.id);
    const holder = useNetworkState((state) => nameHolder(name, othersIn(state)));
    const rename = useAction(async () => {
        await renameDevice(network, device.id, name);
        AccessibilityInfo.announceForAccessibility(`Renamed to ${cleanName(name)}`);
        setIsSaved(true);
    });
    const save = handleSubmit(rename.run);

    // Only after the next draw does the guard know that there is nothing left to lose.
    useEffect(() => {
        if (isSaved) goBack();
    }, [isSaved]);

    return (
        <Screen
            title="Rename device"
            footer={
                <PillButton
                    icon="check"
                    label="Save"
                    disabled={!isConnected}
                    busy={rename.busy}
                    onPress={save}
                />
            }
        >
            <DeviceIdentity device={device} />
            <FormField
                control={control}
                name="name"
                label="Name"
                help="The name is kept on this phone."
                suffix={`${nameLength(name)}/${MAX_NAME_LENGTH}`}
                autoFocus
                selectTextOnFocus
                autoCorrect={false}
                returnKeyType="done"
                findProblem={(text) => nameProblem(text, othersIn(network.store.getState()))}
                onSubmitEditing={save}
            />
            {holder && !isBonded(holder) && (
                <PillButton
                    kind="quiet"
                    compact
                    icon="trash-can-outline"
                    label="Remove that device"
                    onPress={() => setDeviceToForget(holder)}
                />
            )}
            <ErrorNotice error={rename.error} />
            <OfflineNotice text="A device cannot be renamed while the gateway is offline." />

            {deviceToForget && (
                <ForgetSheet
                    devices={[deviceToForget]}
                    onClose={() => {
                        setDeviceToForget(null);
                        trigger();
                    }}
                />
            )}
            <DiscardGuard hasChanges={cleanName(name) !== device.name} />
        </Screen>
    );
}
