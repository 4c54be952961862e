import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import useAnnouncement from '../../../hooks/useAnnouncement';
import GatewayFinder from './GatewayFinder';
import NetworkFields from './NetworkFields';

const WORDS = {
    join: { title: 'Connect', text: 'Enter your gateway, or find it on this Wi-Fi.', action: 'Connect' },
    create: { title: 'Create', text: 'Choose a gateway for the new network.', action: 'Continue' },
};

export default function ConnectForm({ intent, form, flow, search }) {
    const { activity, details } = useStore(flow.store);
    const { title, text, action } = WORDS[intent];
    const scroller = useRef(null);
    useAnnouncement(activity === 'connecting' ? 'Connecting' : null);

    function connect() {
        form.submit((typed) => {
            search.stop();
            flow.connect(typed);
        });
    }

    function connectTo({ host, port }) {
        form.fill({ host, port });
        connect();
    }

    async function findGateways() {
        const port = await form.readPort();
        if (port === null) return;
        form.clearProblem('host');
        Keyboard.dismiss();
        search.start(port);
        // On a small phone the results would arrive out of sight.
        scroller.current?.scrollToEnd();
    }

    // Cancel goes above, where a double tap on Connect cannot hit it.
    const buttons = (
        <>
            {activity === 'connecting' && (
                <PillButton kind="quiet" label="Cancel" onPress={flow.backToForm} />
            )}
            <PillButton
                label={activity ? 'Connecting…' : action}
                busy={Boolean(activity)}
                onPress={connect}
            />
        </>
    );

    return (
        <Screen footer={buttons} scrollRef={scroller}>
            <PageHeading title={title} text={text} />
            <NetworkFields form={form} editable={!activity} onSubmit={connect} />
            <GatewayFinder
                search={search}
                busyHost={activity && details.host}
                onFind={findGateways}
                onChoose={connectTo}
            />
        </Screen>
    );
}
