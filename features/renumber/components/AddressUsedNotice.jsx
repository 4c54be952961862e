import { useRouter } from 'expo-router';
import ProblemNotice from '../../../components/ProblemNotice';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { setRenumberDraft } from '../../../services/network/renumberDraft';
import { addressProblem, nextFreeAddress } from '../../../utils/addresses';
import { swapDraft } from '../utils/drafts';

// Refuses to give `device` the address of `holder`, and offers the ways round it.
// `canSwap` is false while the holder is still waiting to be bonded.
export default function AddressUsedNotice({ device, holder, holders, canSwap, onPick }) {
    const network = useNetwork();
    const router = useRouter();
    const disabled = !useIsConnected();
    const title = addressProblem(holder.address, holders);
    const nextFree = nextFreeAddress(holders, holder.address);

    function planSwap() {
        setRenumberDraft(network, swapDraft(device, holder));
        router.replace('/plan');
    }

    if (nextFree === null) {
        const text = 'Every address is in use, and even a swap needs a spare. One must be freed first.';
        return <ProblemNotice problem={{ title, text }} />;
    }

    const pickNextFree = { label: `Use ${nextFree}, next free`, disabled, onPress: () => onPick(nextFree) };
    if (!canSwap) {
        const text = 'That device is still being added. Pick a free address.';
        return <ProblemNotice problem={{ title, text }} actions={[pickNextFree]} />;
    }
    return (
        <ProblemNotice
            problem={{ title, text: 'Pick a free address, or swap the two.' }}
            actions={[pickNextFree, { label: 'Plan a swap', disabled, onPress: planSwap }]}
        />
    );
}
