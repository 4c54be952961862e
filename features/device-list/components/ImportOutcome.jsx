import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import Outcome from '../../../components/Outcome';
import Screen from '../../../components/Screen';
import { countOf } from '../../../utils/numbers';
import RemarkItem from './RemarkItem';
import RowList from './RowList';

// A misspelt heading also ends here, as its column is taken for an extra one.
const NOTHING_DIFFERS =
    'The columns headed Name or Address already match this network. No others are imported.';
const NONE_IS_HERE = 'None of these devices is in this network. Is the list from another one?';

// Shown when the list has nothing left to change.
export default function ImportOutcome({ renamedCount, skipped, matchesNone, footer }) {
    const title = renamedCount > 0 ? `${countOf(renamedCount, 'device')} renamed` : 'Nothing to change';

    if (skipped.length === 0) {
        return (
            <Screen footer={footer}>
                <EmptyState
                    picture={<Halo icon="check" tone="live" />}
                    title={title}
                    text={renamedCount > 0 ? 'This network now matches the list.' : NOTHING_DIFFERS}
                />
            </Screen>
        );
    }
    return (
        <Screen scrolls={false} footer={footer}>
            <RowList sections={[{ title: 'Skipped', data: skipped, Item: RemarkItem }]}>
                <Outcome
                    picture={<Halo icon="information-outline" tone="accent" />}
                    title={title}
                    text={matchesNone ? NONE_IS_HERE : 'Hopwise skipped what is listed below.'}
                />
            </RowList>
        </Screen>
    );
}
