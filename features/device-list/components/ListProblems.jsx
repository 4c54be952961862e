import { useState } from 'react';
import ForgetSheet from '../../../components/ForgetSheet';
import Notice from '../../../components/Notice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import RemarkItem from './RemarkItem';
import RowList from './RowList';

// Each of `problems` is { row, text }, with the `holder` of the name if that is the obstacle.
export default function ListProblems({ problems, chooseButton }) {
    const [isRemoving, setIsRemoving] = useState(false);
    const unbondedHolders = problems
        .map(({ holder }) => holder)
        .filter((holder) => holder && !isBonded(holder));
    const remove = {
        label: `Remove ${countOf(unbondedHolders.length, 'unbonded device')}`,
        onPress: () => setIsRemoving(true),
    };

    return (
        <Screen scrolls={false} footer={<PillButton icon="folder-open-outline" {...chooseButton} />}>
            <RowList sections={[{ title: 'To correct', data: problems, Item: RemarkItem }]}>
                <PageHeading title="Import device list" />
                <Notice
                    tone="danger"
                    icon="alert-circle-outline"
                    title={`This list has ${countOf(problems.length, 'problem')}`}
                    text="Nothing has changed. Correct the file, then choose it again."
                    actions={unbondedHolders.length > 0 ? [remove] : []}
                />
            </RowList>
            {isRemoving && <ForgetSheet devices={unbondedHolders} onClose={() => setIsRemoving(false)} />}
        </Screen>
    );
}
