import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';

export default function EmptyLog({ isFiltered, onShowAll }) {
    return isFiltered ? (
        <EmptyState title="No matching entries" text="Nothing in the log fits these filters.">
            <PillButton kind="text" compact label="Show all entries" onPress={onShowAll} />
        </EmptyState>
    ) : (
        <EmptyState
            picture={<Halo icon="script-text-outline" tone="accent" />}
            title="The log is empty"
            text="With logging on, read a sensor or switch an output, and its messages appear here."
        />
    );
}
