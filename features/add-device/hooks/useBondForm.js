import { useState } from 'react';
import useAction from '../../../hooks/useAction';
import { useBondQueue, useBonds, useHolders } from '../../../hooks/useBonds';
import { useDevice, useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { hasFailed, isUnderWay } from '../../../services/bonding/bonds';
import { addressProblem } from '../../../utils/addresses';
import { isBonded } from '../../../utils/devices';
import { nameHolder, nameLength, nameProblem } from '../../../utils/names';
import { parseWholeNumber } from '../../../utils/numbers';
import { draftFor } from '../utils/draft';
import useFlow from './useFlow';

// The address and name for a new device. They are checked on every render rather than on every keystroke,
// because another phone can take either while the form is open.
export default function useBondForm() {
    const { flow, dispatch } = useFlow();
    const network = useNetwork();
    const isConnected = useIsConnected();
    const queue = useBondQueue();
    const bonds = useBonds();
    const everyHolder = useHolders();

    const [draft] = useState(() => draftFor(flow, network.store.getState().devices, bonds));
    const replaced = useDevice(draft.replaced?.id);
    const [addressText, setAddress] = useState(String(draft.address ?? ''));
    const [name, setName] = useState(draft.name);

    const isThisDevice = (holder) => holder.hwId === flow.code?.hwId;
    const holders = everyHolder.filter((holder) => holder !== replaced && !isThisDevice(holder));
    const address = replaced?.address ?? parseWholeNumber(addressText);
    const problems = {
        address: addressProblem(address, holders),
        name: nameLength(name) === 0 ? null : nameProblem(name, holders),
    };
    const isAlreadyHere = everyHolder.some((holder) => isThisDevice(holder) && isBonded(holder));
    const isAlreadyReplaced = bonds.some((bond) => bond.replacesId === replaced?.id && !hasFailed(bond));
    // A device listens only for a moment after its button is pressed, so it cannot wait in the queue.
    const mustWaitForRadio = !flow.code && bonds.some(isUnderWay);
    const obstacles = [problems.address, problems.name, isAlreadyHere, isAlreadyReplaced, mustWaitForRadio];

    const { run: submit, error } = useAction(() => {
        const id = queue.add({ source: flow.method, ...flow.code, address, name, replacesId: replaced?.id });
        // Another label's failure stays listed, unless this device has taken its name.
        const { earlierTry } = draft;
        if (earlierTry && (!earlierTry.hwId || earlierTry.name === name)) queue.remove(earlierTry.id);
        dispatch({ type: 'bondQueued', id });
    });

    return {
        addressField: {
            value: addressText,
            suggested: draft.address,
            holders,
            problem: problems.address,
            onChange: setAddress,
        },
        nameField: {
            value: name,
            holder: nameHolder(name, holders),
            problem: problems.name,
            onChange: setName,
        },
        replaced,
        returning: draft.returning,
        earlierTry: draft.earlierTry,
        hasTypedName: name !== draft.name && nameLength(name) > 0,
        isAlreadyHere,
        isAlreadyReplaced,
        mustWaitForRadio,
        canSubmit: isConnected && !obstacles.some(Boolean),
        submit,
        error,
    };
}
