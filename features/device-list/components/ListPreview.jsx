import { useMemo, useState } from 'react';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import Screen from '../../../components/Screen';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { countOf } from '../../../utils/numbers';
import { applyNames, listChanges } from '../services/listChanges';
import ChangeCounts from './ChangeCounts';
import ListProblems from './ListProblems';
import MoveItem from './MoveItem';
import PreviewButtons from './PreviewButtons';
import RemarkItem from './RemarkItem';
import RenameItem from './RenameItem';
import RowList from './RowList';

function subheading({ renames, moves, skipped }) {
    if (renames.length > 0) return 'Nothing changes until you confirm.';
    if (moves.length > 0) return 'No address changes until you start a plan.';
    return skipped.length > 0 ? 'The rows below were skipped.' : 'Every row matches this network.';
}

// Follows the network, so what it shows is still true when the user confirms it.
export default function ListPreview({ entries, chooseButton }) {
    const { adapters, toasts } = useApp();
    const network = useNetwork();
    const devices = useNetworkState((state) => state.devices);
    const changes = useMemo(() => listChanges(entries, devices), [entries, devices]);
    const { renames, moves, skipped, nameClashes, addressClashes } = changes;
    const hasChanges = renames.length > 0 || moves.length > 0;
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

    if (nameClashes.length > 0)
        return <ListProblems problems={[...nameClashes, ...addressClashes]} chooseButton={chooseButton} />;

    const sections = [
        { title: 'Addresses in use', data: addressClashes, Item: RemarkItem },
        { title: 'Skipped', data: skipped, Item: RemarkItem },
        { title: 'New names', data: renames, Item: RenameItem },
        { title: 'New addresses', data: moves, Item: MoveItem },
    ];
    return (
        <Screen
            scrolls={false}
            footer={<PreviewButtons changes={changes} renaming={renaming} chooseButton={chooseButton} />}
        >
            {/* The key returns the list to its top, where the outcome is. */}
            <RowList key={renamedCount} sections={sections}>
                <PageHeading title="Import device list" text={subheading(changes)} />
                {hasChanges && <OfflineNotice text="Devices cannot be renamed or renumbered." />}
                {renamedCount > 0 && (
                    <Notice
                        tone="live"
                        icon="check-circle-outline"
                        title={`${countOf(renamedCount, 'device')} renamed`}
                    />
                )}
                {renamedCount === 0 && !hasChanges && (
                    <Notice tone="accent" icon="information-outline" title="Nothing to change" />
                )}
                {hasChanges && <ChangeCounts {...changes} />}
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
