import { useCallback } from 'react';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Halo from '../../../components/Halo';
import Screen from '../../../components/Screen';
import useStored from '../../../hooks/useStored';
import { findNetwork } from '../../../services/database/networks';
import EditNetworkForm from './EditNetworkForm';

export default function EditNetworkScreen({ networkId }) {
    const query = useCallback((sql) => findNetwork(sql, networkId), [networkId]);
    const { data: network, error, tryAgain } = useStored(query);
    if (network) return <EditNetworkForm key={network.id} network={network} />;

    return (
        <Screen>
            <ErrorNotice error={error} actions={[{ label: 'Try again', onPress: tryAgain }]} />
            {network === null && (
                <EmptyState
                    picture={<Halo icon="help-network-outline" tone="warning" />}
                    title="Network not found"
                    text="It is no longer saved on this phone. Go back to choose another."
                />
            )}
        </Screen>
    );
}
