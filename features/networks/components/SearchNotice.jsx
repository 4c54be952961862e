import { Linking } from 'react-native';
import { useStore } from 'zustand';
import Notice from '../../../components/Notice';
import { whyNothingFound } from '../utils/searchMessages';

// Draws nothing unless a search has ended with no gateway.
export default function SearchNotice({ search }) {
    const state = useStore(search.store);
    const reason = state.gateways.length === 0 && whyNothingFound(state);
    if (!reason) return null;
    if (state.phase === 'impossible') return <Notice icon="wifi-off" {...reason} />;

    return (
        <Notice
            icon="radar"
            title={reason.title}
            text={`${reason.text} Check that the gateway is switched on, and that Hopwise is allowed to use the local network.`}
            actions={[{ label: 'Open settings', onPress: () => Linking.openSettings() }]}
        />
    );
}
