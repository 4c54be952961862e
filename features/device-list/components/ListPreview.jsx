import { useMemo, useState } from 'react';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import Screen from '../../../components/Screen';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isDefaultDeviceName } from '../../../utils/names';
import { countOf } from '../../../utils/numbers';
import { applyNames, listChanges } from '../services/listChanges';
import ChangeCounts from './ChangeCounts';
import ImportOutcome from './ImportOutcome';
import ListProblems from './ListProblems';
import MoveItem from './MoveItem';
import PreviewButtons from './PreviewButtons';
import RemarkItem from './RemarkItem';
import RenameItem from './RenameItem';
import RowList from './RowList';

// What needs a second look comes first, so that it is not lost among 239 rows.
function toSections({ renames, moves, skipped, addressClashes }) {
    const firstNames = renames.filter(({ device }) => isDefaultDeviceName(device.name));
    const replacements = renames.filter(({ device }) => !isDefaultDeviceName(device.name));
    return [
        { title: 'Addresses in use', data: addressClashes, Item: RemarkItem },
        { title: 'Skipped', data: skipped, Item: RemarkItem },
        { title: 'New names', data: [...replacements, ...firstNames], Item: RenameItem },
        { title: 'New addresses', data: moves, Item: MoveItem },
    ];
}

// Follows the network, so what it shows is still true when the user confirms it.
export default function ListPreview({ entries, chooseButton }) {
    const { adapters, toasts } = useApp();
    const network = useNetwork();
    const devices = useNetworkState((state) => state.devices);
    const changes = useMemo(() => listChanges(entries, devices), [entries, devices]);
    const { renames, moves, skipped, nameClashes, addressClashes } = changes;
    const [renamedCount, setRenamedCount] = useState(0);

    const renaming = useAction(async () => {
        try {
            await applyNames(network, renames);
            adapters.haptics.success();
            setRenamedCount(renames.length);
        } catch (error) {
            toasts.showError(error, 'No device was renamed');
        }
    });
    const footer = <PreviewButtons changes={changes} renaming={renaming} chooseButton={chooseButton} />;

    if (nameClashes.length > 0) {
        return <ListProblems problems={[...nameClashes, ...addressClashes]} chooseButton={chooseButton} />;
    }
    // The store has the new names a moment before `renamedCount` does.
    if (renames.length === 0 && moves.length === 0 && !renaming.busy) {
        const matchesNone = !devices.some((device) => entries.some(({ hwId }) => hwId === device.hwId));
        return (
            <ImportOutcome
                renamedCount={renamedCount}
                skipped={skipped}
                matchesNone={matchesNone}
                footer={footer}
            />
        );
    }

    return (
        <Screen scrolls={false} footer={footer}>
            {/* The key returns the list to its top, where the outcome is. */}
            <RowList key={renamedCount} sections={toSections(changes)}>
                <PageHeading
                    title="Import device list"
                    text={
                        renames.length > 0
                            ? 'Nothing changes until you confirm.'
                            : 'Nothing moves until you start a plan.'
                    }
                />
                <OfflineNotice text="Renaming and renumbering need the gateway." />
                {renamedCount > 0 && (
                    <Notice
                        tone="live"
                        icon="check-circle-outline"
                        title={`${countOf(renamedCount, 'device')} renamed`}
                    />
                )}
                <ChangeCounts {...changes} />
                {addressClashes.length > 0 && (
                    <Notice
                        icon="alert-outline"
                        title="These addresses cannot be planned"
                        text="Give each device that is in the way a new address in the file, then choose it again."
                    />
                )}
            </RowList>
        </Screen>
    );
}
