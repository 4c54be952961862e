import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import MeshDrawing from '../../../components/MeshDrawing';
import OfflineNotice from '../../../components/OfflineNotice';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useIsConnected, useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import AddButton from './AddButton';
import DeviceList from './DeviceList';
import ImportProgress from './ImportProgress';
import NetworkHeading from './NetworkHeading';

// `notices` are other features' words to the user, shown above the devices.
export default function HomeScreen({ notices }) {
    const router = useRouter();
    const network = useNetwork();
    const isConnected = useIsConnected();
    const isEmpty = useNetworkState((state) => state.devices.length === 0);
    const [search, setSearch] = useState('');
    const settledSearch = useDeferredValue(search);

    useFocusEffect(
        useCallback(() => {
            network.setHomeInFront(true);
            return () => network.setHomeInFront(false);
        }, [network]),
    );

    const add = {
        label: 'Add device',
        disabled: !isConnected,
        onPress: () => router.navigate('/add-device'),
    };
    const links = {
        left: (
            <IconButton icon="chevron-left" label="Networks" onPress={() => router.dismissTo('/networks')} />
        ),
        right: (
            <>
                <IconButton
                    icon="format-list-numbered"
                    label="Addresses"
                    onPress={() => router.navigate('/addresses')}
                />
                <IconButton icon="script-text-outline" label="Log" onPress={() => router.navigate('/log')} />
                <IconButton
                    icon="tune-variant"
                    label="Network Settings"
                    onPress={() => router.navigate('/settings')}
                />
            </>
        ),
    };
    const heading = (
        <>
            <NetworkHeading />
            {!isEmpty && <SearchField value={search} onChangeText={setSearch} />}
            <OfflineNotice
                overValues
                extraAction={{
                    label: 'Find gateway',

                    onPress: () => router.navigate('/find-gateway'),
                }}
            />
            {notices}
            <ImportProgress />
        </>
    );

    if (isEmpty) {
        return (
            <Screen {...links} footer={<PillButton icon="plus" {...add} />}>
                {heading}
                <EmptyState
                    picture={<MeshDrawing empty />}
                    title="No devices bonded"
                    text="Scan a device's QR code or read its NFC tag to add it to this network."
                />
            </Screen>
        );
    }
    return (
        <Screen {...links} scrolls={false} fullWidth>
            <DeviceList heading={heading} search={settledSearch} />
            <AddButton {...add} />
        </Screen>
    );
}
