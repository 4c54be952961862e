import Notice from '../../../components/Notice';
import AlreadyAddedNotice from './AlreadyAddedNotice';

// Why a code went no further. `advice` is what to do about one that is not a device code.
export default function RejectionNotice({ rejection, advice }) {
    if (rejection.hwId) return <AlreadyAddedNotice hwId={rejection.hwId} />;
    return (
        <Notice
            tone="danger"
            icon="alert-outline"
            title="Unrecognised device code"
            text={`Nothing was sent. ${advice}`}
        />
    );
}
