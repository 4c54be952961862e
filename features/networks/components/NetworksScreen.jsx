import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import Mark from '../../../components/Mark';
import MeshDrawing from '../../../components/MeshDrawing';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ThemedText from '../../../components/ThemedText';
import useStored from '../../../hooks/useStored';
import { listNetworks } from '../../../services/database/networks';
import DeleteNetworkSheet from './DeleteNetworkSheet';
import NetworkList from './NetworkList';

const brand = (
    <>
        <Mark />
        <ThemedText type="label">Hopwise</ThemedText>
    </>
);

export default function NetworksScreen() {
    const router = useRouter();
    // Read again on coming back, as other screens add, edit and delete networks.
    const { data: networks, error, tryAgain: reload } = useStored(listNetworks, useIsFocused());
    const [toDelete, setToDelete] = useState(null);

    const create = { icon: 'plus', onPress: () => router.navigate('/create') };
    const connect = { icon: 'connection', onPress: () => router.navigate('/connect') };

    function closeSheet() {
        setToDelete(null);
        reload();
    }

    if (!networks) {
        return (
            <Screen left={brand}>
                <ErrorNotice error={error} actions={[{ label: 'Try again', onPress: reload }]} />
            </Screen>
        );
    }

    if (networks.length === 0) {
        const firstSteps = (
            <>
                <PillButton label="Create a network" {...create} />
                <PillButton label="Connect to a network" kind="quiet" {...connect} />
                <Hint icon="cellphone" centered>
                    No account. Your data stays on this phone.
                </Hint>
            </>
        );
        return (
            <Screen left={brand} footer={firstSteps}>
                <EmptyState
                    picture={<MeshDrawing />}
                    title="No networks yet"
                    text="Start a new mesh on your gateway, or connect to one that is already running."
                />
            </Screen>
        );
    }

    const buttons = (
        <Row wraps>
            <PillButton label="Create" kind="quiet" grow {...create} />
            <PillButton label="Connect" grow {...connect} />
        </Row>
    );
    return (
        <Screen left={brand} footer={buttons} scrolls={false}>
            <NetworkList networks={networks} onDelete={setToDelete} />
            {toDelete && (
                <DeleteNetworkSheet network={toDelete} onDeleted={closeSheet} onClose={closeSheet} />
            )}
        </Screen>
    );
}
