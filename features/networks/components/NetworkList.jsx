import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listStyles } from '../../../components/listStyles';
import Outcome from '../../../components/Outcome';
import PageHeading from '../../../components/PageHeading';
import SearchField from '../../../components/SearchField';
import { spacing } from '../../../constants/theme';
import { useApp, useOpenNetwork } from '../../../hooks/useApp';
import { searchNetworks } from '../utils/networkNames';
import NetworkRow from './NetworkRow';
import OpenNetworkRow from './OpenNetworkRow';

const MOST_WITHOUT_SEARCH = 4;

export default function NetworkList({ networks, onDelete }) {
    const app = useApp();
    const router = useRouter();
    const openNetwork = useOpenNetwork();
    const [search, setSearch] = useState('');
    const found = searchNetworks(networks, useDeferredValue(search));
    const hasSearch = networks.length > MOST_WITHOUT_SEARCH || search !== '';

    function renderRow({ item: network }) {
        const actions = {
            onOpen: () =>
                app.openNetwork(network.id).then(() => router.navigate('/home'), app.toasts.showError),
            onEdit: () => router.navigate({ pathname: '/edit-network', params: { networkId: network.id } }),
            onDelete: () => onDelete(network),
        };
        if (network.id === openNetwork?.id) return <OpenNetworkRow store={openNetwork.store} {...actions} />;
        return <NetworkRow network={network} {...actions} />;
    }

    return (
        <FlatList
            data={found}
            renderItem={renderRow}
            initialNumToRender={6}
            windowSize={7}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[listStyles.content, styles.list]}
            ListHeaderComponent={
                <View style={styles.heading}>
                    <PageHeading title="Networks" />
                    {hasSearch && (
                        <SearchField label="Search name or host" value={search} onChangeText={setSearch} />
                    )}
                </View>
            }
            ListEmptyComponent={<Outcome title="No matches" text="Try part of a network's name or host." />}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    heading: { gap: spacing.sm },
});
