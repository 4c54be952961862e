import { useRouter } from 'expo-router';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { setRenumberDraft } from '../../../services/network/renumberDraft';
import { addressProblem, nextFreeAddress } from '../../../utils/addresses';
import { swapDraft } from '../utils/drafts';
import ProblemNotice from './ProblemNotice';

// Refuses to give `device` the address of `holder`, and offers the two ways round it.
export default function AddressUsedNotice({ device, holder, devices, onPick }) {
    const network = useNetwork();
    const router = useRouter();
    const disabled = !useIsConnected();
    const title = addressProblem(holder.address, devices);
    const nextFree = nextFreeAddress(devices, holder.address);

    function planSwap() {
        setRenumberDraft(network, swapDraft(device, holder));
        router.replace('/plan');
    }

    if (nextFree === null) {
        const text = 'Every address is in use, and even a swap needs a spare. One must be freed first.';
        return <ProblemNotice problem={{ title, text }} />;
    }
    return (
        <ProblemNotice
            problem={{ title, text: 'Pick a free address, or swap the two.' }}
            actions={[
                { label: `Use ${nextFree}, next free`, disabled, onPress: () => onPick(nextFree) },
                { label: 'Plan a swap', disabled, onPress: planSwap },
            ]}
        />
    );
}
