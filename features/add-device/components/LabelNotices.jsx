import Notice from '../../../components/Notice';
import { cleanName } from '../../../utils/names';
import OtherNetworkNotice from './OtherNetworkNotice';

// What the phone already knows of the label that was read. draft.js describes `returning` and `earlierTry`.
export default function LabelNotices({ hwId, name, returning, earlierTry }) {
    const isAnotherLabel = Boolean(earlierTry?.hwId) && earlierTry.hwId !== hwId;
    const keepsName = ['', returning?.name].includes(cleanName(name));

    return (
        <>
            {isAnotherLabel && (
                <Notice
                    icon="alert-outline"
                    title="This is a different device"
                    text={`${earlierTry.name || 'The last try'} was ${earlierTry.hwId}. Go on only if this one takes its place.`}
                />
            )}
            <OtherNetworkNotice hwId={hwId} />
            {returning && (
                <Notice
                    tone="live"
                    icon="history"
                    title={`This was ${returning.name}`}
                    text={
                        keepsName
                            ? 'It gets its name and readings back.'
                            : 'It keeps its readings under the new name.'
                    }
                />
            )}
        </>
    );
}
