import Notice from '../../../components/Notice';
import { countOf } from '../../../utils/numbers';
import DevicesNotice from './DevicesNotice';

// `missed` comes from `saveSettings`. `formerChannel` is null unless the channel changed.
export default function SaveOutcome({ missed, formerChannel }) {
    if (missed === null) {
        return (
            <Notice
                title="Saved, but the reply was lost"
                text="Run discovery to see whether any device missed the change."
            />
        );
    }
    if (missed.length === 0) return <Notice tone="live" icon="check" title="Settings saved" />;

    return (
        <DevicesNotice
            title={`Saved, but ${countOf(missed.length, 'device')} missed it`}
            advice={
                formerChannel === null
                    ? 'Each keeps its old TX power. Check its power and range, then set the TX power again.'
                    : `Each is still bonded, but cannot be reached on the new channel. Power it up, go back to channel ${formerChannel}, then change the channel again.`
            }
            devices={missed}
        />
    );
}
