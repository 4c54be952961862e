import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import DiscardGuard from '../../../components/DiscardGuard';
import ErrorNotice from '../../../components/ErrorNotice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import { useAdapters } from '../../../hooks/useApp';
import useChange from '../../../hooks/useChange';
import { useIsConnected, useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import useDiscovery from '../hooks/useDiscovery';
import { saveSettings } from '../services/saveSettings';
import { changesIn, toForm } from '../utils/settingsForm';
import ChannelSheet from './ChannelSheet';
import ClearNetwork from './ClearNetwork';
import Discovery from './Discovery';
import EditNetworkRow from './EditNetworkRow';
import SaveOutcome from './SaveOutcome';
import Section from './Section';
import SettingsFields from './SettingsFields';

const STILL_SAVING = {
    title: 'Leave while saving?',
    text: 'The change carries on, but you will not see which devices missed it.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
};

export default function SettingsScreen() {
    const { haptics } = useAdapters();
    const network = useNetwork();
    const isConnected = useIsConnected();
    const isRadioFree = !useDiscovery().isRunning && isConnected;
    const record = useNetworkState((state) => state.record);
    const [unconfirmed, setUnconfirmed] = useState(null);
    const [outcome, setOutcome] = useState(null);

    // A field that the user has not touched follows the record, which another phone can change.
    const { control, formState, handleSubmit, reset, trigger } = useForm({
        values: toForm(record),
        resetOptions: { keepDirtyValues: true },
        mode: 'onTouched',
    });
    const { isDirty } = formState;

    const save = useChange(async (onChecking, changes) => {
        setUnconfirmed(null);
        setOutcome(null);
        const { missed } = await saveSettings(network, changes, { onChecking });
        reset(toForm(network.store.getState().record), { keepDirtyValues: false });
        setOutcome({ missed, formerChannel: 'rfChannel' in changes ? record.rfChannel : null });
        if (missed?.length === 0) haptics.success();
        else haptics.warning();
    }, 'Network settings were not saved');

    function submit(form) {
        Keyboard.dismiss();
        const changes = changesIn(form, record);
        if ('rfChannel' in changes) setUnconfirmed(changes);
        else save.run(changes);
    }

    const footer = (
        <>
            {isDirty ? <ErrorNotice error={save.error} /> : outcome && <SaveOutcome {...outcome} />}
            <PillButton
                icon="check"
                label={save.isChecking ? 'Checking…' : 'Save'}
                disabled={!isDirty && !save.busy}
                busy={save.busy}
                onPress={handleSubmit(submit)}
            />
        </>
    );

    return (
        <Screen footer={footer}>
            <PageHeading title="Network Settings" />
            <OfflineNotice text="The radio, discovery and clearing need the gateway." />
            <EditNetworkRow record={record} />
            <SettingsFields
                control={control}
                trigger={trigger}
                editable={!save.busy}
                isRadioFree={isRadioFree}
            />
            <Section title="Maintenance">
                <Discovery disabled={!isConnected || save.busy} onStart={() => setOutcome(null)} />
                <ClearNetwork disabled={!isRadioFree || save.busy} />
            </Section>

            {unconfirmed && (
                <ChannelSheet
                    rfChannel={unconfirmed.rfChannel}
                    onConfirm={() => save.run(unconfirmed)}
                    onClose={() => setUnconfirmed(null)}
                />
            )}
            <DiscardGuard hasChanges={isDirty || save.busy} {...(save.busy && STILL_SAVING)} />
        </Screen>
    );
}
