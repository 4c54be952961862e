import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import useGoBack from '../../../hooks/useGoBack';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { formatEndpoint } from '../../../utils/hosts';
import { countOf } from '../../../utils/numbers';
import useScreenJob from '../hooks/useScreenJob';
import { createGatewaySearch } from '../services/gatewaySearch';
import { editNetwork } from '../services/savedNetworks';
import { whyMissing } from '../utils/likelyCauses';
import { givenName } from '../utils/networkNames';
import { whyNothingFound } from '../utils/searchMessages';
import CheckList from './CheckList';
import SearchProgress from './SearchProgress';

function Connected({ record }) {
    const goBack = useGoBack();
    return (
        <Screen footer={<PillButton label="Done" onPress={goBack} />}>
            <EmptyState
                picture={<Halo icon="check" tone="live" />}
                title="Connected again"
                text={`${record.name} is answering at ${formatEndpoint(record)}.`}
            />
        </Screen>
    );
}

function Found({ record, gateway }) {
    const app = useApp();
    const goBack = useGoBack();
    const reconnect = useAction(async () => {
        await editNetwork(app, record.id, {
            name: givenName(record),
            host: gateway.host,
            port: gateway.port,
        });
        goBack();
    });

    return (
        <Screen footer={<PillButton label="Reconnect" busy={reconnect.busy} onPress={reconnect.run} />}>
            <EmptyState
                picture={<Halo icon="router-wireless" tone="live" />}
                title="Gateway found"
                text={`${record.name} is at ${formatEndpoint(gateway)}, with ${countOf(gateway.deviceCount, 'device')}.`}
            >
                <ErrorNotice error={reconnect.error} />
            </EmptyState>
        </Screen>
    );
}

function NotFoundYet({ record, search }) {
    const router = useRouter();
    const state = useStore(search.store);
    const reason = whyNothingFound(state);
    const edit = () => router.navigate({ pathname: '/edit-network', params: { networkId: record.id } });

    const buttons = (
        <>
            {reason && (
                <PillButton icon="refresh" label="Search again" onPress={() => search.start(record.port)} />
            )}
            <PillButton kind="quiet" label="Edit host and port" onPress={edit} />
        </>
    );

    return (
        <Screen footer={buttons}>
            {reason ? (
                <EmptyState picture={<Halo icon="radar" tone="warning" />} {...reason}>
                    {state.phase === 'finished' && <CheckList causes={whyMissing(record.host, state)} />}
                </EmptyState>
            ) : (
                <EmptyState
                    picture={<Halo icon="radar" tone="accent" />}
                    title="Finding the gateway"
                    text="It may have been given a new address on this Wi-Fi."
                >
                    <SearchProgress search={search} />
                </EmptyState>
            )}
        </Screen>
    );
}

// Looks for the open network's own gateway, whatever host it has now.
export default function FindGatewayScreen() {
    const record = useNetworkState((state) => state.record);
    const isConnected = useIsConnected();
    const search = useScreenJob(createGatewaySearch);
    const gateway = useStore(search.store, ({ gateways }) =>
        gateways.find(({ gatewayId }) => gatewayId === record.gatewayId),
    );

    useFocusEffect(
        useCallback(() => {
            if (!isConnected) search.start(record.port);
            return search.stop;
        }, [search, isConnected, record.port]),
    );

    if (isConnected) return <Connected record={record} />;
    if (gateway) return <Found record={record} gateway={gateway} />;
    return <NotFoundYet record={record} search={search} />;
}
