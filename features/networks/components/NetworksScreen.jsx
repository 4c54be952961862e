import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import Hint from '../../../components/Hint';
import Mark from '../../../components/Mark';
import MeshDrawing from '../../../components/MeshDrawing';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useApp } from '../../../hooks/useApp';
import { listNetworks } from '../../../services/database/networks';
import NetworkRow from './NetworkRow';

const brand = (
    <>
        <Mark />
        <ThemedText type="label">Hopwise</ThemedText>
    </>
);

export default function NetworksScreen() {
    const app = useApp();
    const router = useRouter();
    const [networks, setNetworks] = useState(null);

    useFocusEffect(
        useCallback(() => {
            app.database.read(listNetworks).then(setNetworks, app.toasts.showBackgroundError);
        }, [app]),
    );

    const create = { icon: 'plus', onPress: () => router.navigate('/connect') };
    const connect = { icon: 'connection', onPress: () => router.navigate('/connect') };
    const open = (network) =>
        app.openNetwork(network.id).then(() => router.navigate('/home'), app.toasts.showError);

    if (!networks) return <Screen left={brand} />;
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
            <PillButton label="Create" kind="quiet" style={styles.half} {...create} />
            <PillButton label="Connect" style={styles.half} {...connect} />
        </Row>
    );
    return (
        <Screen left={brand} footer={buttons} scrolls={false}>
            <FlatList
                data={networks}
                renderItem={({ item }) => <NetworkRow network={item} onPress={() => open(item)} />}
                ListHeaderComponent={<PageHeading title="Networks" />}
                contentContainerStyle={styles.list}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    half: { flexGrow: 1, flexBasis: 120 },
    list: { gap: spacing.md, padding: spacing.gutter },
});
