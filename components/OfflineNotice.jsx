import { useNetwork, useNetworkState } from '../hooks/useNetwork';
import useNow from '../hooks/useNow';
import { describeError } from '../services/errorMessages';
import { valuesReadAt } from '../utils/devices';
import { formatAsOf } from '../utils/times';
import Notice from './Notice';

// For any other fault the gateway is there, and the user needs to know what is wrong instead.
const GATEWAY_IS_AWAY = ['unreachable', 'offline', 'timeout', 'dropped'];

function Countdown({ link, text = 'Controls are off.', overValues, extraAction }) {
    const network = useNetwork();
    const now = useNow(500);
    const readAt = useNetworkState((state) => Math.max(0, ...state.devices.map(valuesReadAt)));

    const title = overValues && readAt ? `Values ${formatAsOf(readAt, now)}` : 'Gateway offline';
    const cause = GATEWAY_IS_AWAY.includes(link.error.kind) ? { title, text } : describeError(link.error);
    const retry = link.retryAt
        ? `Retrying in ${Math.max(1, Math.round((link.retryAt - now) / 1000))}\u00a0s.`
        : 'Retrying now…';
    const actions = [{ label: 'Retry', icon: 'refresh', onPress: network.reconnect }, extraAction].filter(
        Boolean,
    );

    return <Notice title={cause.title} text={`${cause.text} ${retry}`} actions={actions} />;
}

// Draws nothing unless the link has failed. `text` says what cannot be done on this screen meanwhile.
// With `overValues` it also says how old the values on the screen are.
export default function OfflineNotice(props) {
    const link = useNetworkState((state) => state.link);
    return link.error && <Countdown link={link} {...props} />;
}
