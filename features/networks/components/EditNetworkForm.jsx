import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import DiscardGuard from '../../../components/DiscardGuard';
import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import IconButton from '../../../components/IconButton';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import useGoBack from '../../../hooks/useGoBack';
import useNetworkForm from '../hooks/useNetworkForm';
import { editNetwork } from '../services/savedNetworks';
import { givenName } from '../utils/networkNames';
import DeleteNetworkSheet from './DeleteNetworkSheet';
import NetworkFields from './NetworkFields';

export default function EditNetworkForm({ network }) {
    const app = useApp();
    const router = useRouter();
    const goBack = useGoBack();
    const form = useNetworkForm({ ...network, name: givenName(network) });
    // editing, confirmingDelete, saved or deleted
    const [step, setStep] = useState('editing');
    const isDone = step === 'saved' || step === 'deleted';

    const save = useAction(async (details) => {
        await editNetwork(app, network.id, details);
        setStep('saved');
    });
    const submit = () => form.submit(save.run);

    // Leaving waits for the render in which the guard has been lifted.
    const leave = useEffectEvent(() => (step === 'deleted' ? router.dismissTo('/networks') : goBack()));
    useEffect(() => {
        if (isDone) leave();
    }, [isDone]);

    return (
        <Screen
            right={
                <IconButton
                    icon="trash-can-outline"
                    label="Delete network"
                    color="danger"
                    onPress={() => setStep('confirmingDelete')}
                />
            }
            footer={<PillButton label="Save" busy={save.busy} onPress={submit} />}
        >
            <PageHeading
                title="Edit network"
                text="Change its name, or where this phone finds its gateway."
            />
            <ErrorNotice error={save.error} />
            <NetworkFields form={form} editable={!save.busy} onSubmit={submit} />
            <Hint>A network stays with its own gateway. To use another, connect to it from Networks.</Hint>
            {step === 'confirmingDelete' && (
                <DeleteNetworkSheet
                    network={network}
                    onDeleted={() => setStep('deleted')}
                    onClose={() => setStep('editing')}
                />
            )}
            <DiscardGuard hasChanges={form.isDirty && !isDone} />
        </Screen>
    );
}
