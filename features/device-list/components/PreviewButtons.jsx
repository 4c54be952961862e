import { useRouter } from 'expo-router';
import PillButton from '../../../components/PillButton';
import useGoBack from '../../../hooks/useGoBack';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { countOf } from '../../../utils/numbers';
import { draftMoves } from '../services/listChanges';

// Names come first, so that the plan shows each device by its new name.
export default function PreviewButtons({
    changes: { renames, moves, addressClashes },
    renaming,
    chooseButton,
}) {
    const network = useNetwork();
    const isConnected = useIsConnected();
    const router = useRouter();
    const goBack = useGoBack();
    const canPlan = moves.length > 0 && addressClashes.length === 0;

    function openPlan() {
        draftMoves(network, moves);
        // The user comes back here only if names are still waiting.
        if (renames.length > 0) router.navigate('/plan');
        else router.replace('/plan');
    }

    function nextSteps() {
        if (renames.length > 0) {
            const rename = {
                label: `Rename ${countOf(renames.length, 'device')}`,
                busy: renaming.busy,
                disabled: !isConnected,
                onPress: renaming.run,
            };
            return [rename, canPlan ? { label: 'Plan addresses only', onPress: openPlan } : chooseButton];
        }
        if (canPlan) {
            return [
                { label: 'Plan renumbering', onPress: openPlan },
                { label: 'Keep current addresses', onPress: goBack },
            ];
        }
        return [{ label: 'Done', onPress: goBack }, chooseButton];
    }

    const [main, other] = nextSteps();
    return (
        <>
            <PillButton kind="text" compact {...other} />
            <PillButton {...main} />
        </>
    );
}
