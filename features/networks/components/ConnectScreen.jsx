import { usePreventRemove, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import DiscardGuard from '../../../components/DiscardGuard';
import { DEFAULT_PORT } from '../../../constants/limits';
import useNetworkForm from '../hooks/useNetworkForm';
import useScreenJob from '../hooks/useScreenJob';
import { createConnectFlow } from '../services/connectFlow';
import { createGatewaySearch } from '../services/gatewaySearch';
import ConnectFailure from './ConnectFailure';
import ConnectForm from './ConnectForm';
import GatewaySheet from './GatewaySheet';

// `intent` is 'join' or 'create'. The form and the search live here, so that they outlast a failure.
export default function ConnectScreen({ intent }) {
    const router = useRouter();
    const form = useNetworkForm({ host: '', port: DEFAULT_PORT, name: '' });
    const search = useScreenJob(createGatewaySearch);
    const flow = useScreenJob((app) => createConnectFlow(app, intent));
    const { step, activity } = useStore(flow.store);

    // Back cancels a connection first. Left running, it could open its sheet over the guard's question.
    usePreventRemove(step === 'failed' || activity === 'connecting', flow.backToForm);
    useEffect(() => {
        if (step === 'opened') router.replace('/home');
    }, [step, router]);

    function closeSheet(name) {
        if (name !== undefined) form.fill({ name }, { isTyped: true });
        flow.backToForm();
    }

    if (step === 'failed') return <ConnectFailure flow={flow} />;
    return (
        <>
            <ConnectForm intent={intent} form={form} flow={flow} search={search} />
            {(step === 'empty' || step === 'inUse') && (
                <GatewaySheet intent={intent} flow={flow} onClose={closeSheet} />
            )}
            <DiscardGuard
                hasChanges={form.isDirty && step === 'form' && !activity}
                title="Discard what you typed?"
                text="No network has been saved."
            />
        </>
    );
}
