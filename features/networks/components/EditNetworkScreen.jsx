import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Halo from '../../../components/Halo';
import Screen from '../../../components/Screen';
import useSavedNetworks from '../hooks/useSavedNetworks';
import EditNetworkForm from './EditNetworkForm';

export default function EditNetworkScreen({ networkId }) {
    const { networks, error, reload } = useSavedNetworks();
    const network = networks?.find(({ id }) => id === networkId);
    if (network) return <EditNetworkForm key={network.id} network={network} />;

    return (
        <Screen>
            <ErrorNotice error={error} actions={[{ label: 'Try again', onPress: reload }]} />
            {networks && (
                <EmptyState
                    picture={<Halo icon="help-network-outline" tone="warning" />}
                    title="Network not found"
                    text="It is no longer saved on this phone. Go back to choose another."
                />
            )}
        </Screen>
    );
}
