import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import BackButton from '../../../components/BackButton';
import Halo from '../../../components/Halo';
import Outcome from '../../../components/Outcome';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import { useApp } from '../../../hooks/useApp';
import { describeError } from '../../../services/errorMessages';
import { GatewayError } from '../../../services/gateway/errors';
import { formatEndpoint } from '../../../utils/hosts';
import { likelyCauses, whatHappened } from '../utils/likelyCauses';
import CheckList from './CheckList';

// Looked up again after each failure, as the user may have changed Wi-Fi in between.
function useConnectionAt(error) {
    const { adapters, toasts } = useApp();
    const [connection, setConnection] = useState(null);
    useEffect(() => {
        adapters.wifi.describeConnection().then(setConnection, toasts.showBackgroundError);
    }, [adapters, toasts, error]);
    return connection;
}

export default function ConnectFailure({ flow }) {
    const { activity, details, error } = useStore(flow.store);
    const connection = useConnectionAt(error);
    const isAboutGateway = error instanceof GatewayError;
    const { title, text } = describeError(error);
    const icon = error.kind === 'unreachable' ? 'connection' : 'alert-outline';

    const buttons = (
        <>
            <PillButton
                icon="refresh"
                label="Try again"
                busy={Boolean(activity)}
                onPress={() => flow.connect(details)}
            />
            <PillButton kind="quiet" label="Edit host and port" onPress={flow.backToForm} />
        </>
    );

    return (
        <Screen left={<BackButton onPress={flow.backToForm} />} footer={buttons}>
            {activity ? (
                <Outcome
                    picture={<Halo icon="connection" tone="accent" />}
                    title="Trying again…"
                    text={`Waiting for ${formatEndpoint(details)}.`}
                />
            ) : (
                <Outcome
                    picture={<Halo icon={icon} tone="danger" />}
                    title={title}
                    text={isAboutGateway ? whatHappened(error, details) : text}
                />
            )}
            {isAboutGateway && connection && (
                <CheckList causes={likelyCauses(error, details.host, connection)} />
            )}
        </Screen>
    );
}
