import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import Outcome from '../../../components/Outcome';
import Screen from '../../../components/Screen';
import { countOf } from '../../../utils/numbers';
import RemarkItem from './RemarkItem';
import RowList from './RowList';

// Shown when the list has nothing left to change.
export default function ImportOutcome({ renamedCount, skipped, footer }) {
    const title = renamedCount > 0 ? `${countOf(renamedCount, 'device')} renamed` : 'Nothing to change';

    if (skipped.length === 0) {
        return (
            <Screen footer={footer}>
                <EmptyState
                    picture={<Halo icon="check" tone="live" />}
                    title={title}
                    text="Every row of the list matches this network."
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
                    text="Hopwise skipped what is listed below."
                />
            </RowList>
        </Screen>
    );
}
