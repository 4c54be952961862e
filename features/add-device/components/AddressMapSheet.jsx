import { useState } from 'react';
import AddressMap from '../../../components/AddressMap';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { addressProblem } from '../../../utils/addresses';

export default function AddressMapSheet({ holders, chosen, onChoose, onClose }) {
    const [refusal, setRefusal] = useState(null);

    function pick(address) {
        const problem = addressProblem(address, holders);
        if (problem) return setRefusal(problem);
        onChoose(address);
        return onClose();
    }

    return (
        <Sheet
            title="Address map"
            footer={refusal && <Notice icon="information-outline" title={refusal} />}
            onClose={onClose}
        >
            <AddressMap holders={holders} chosen={chosen} onPick={pick} />
        </Sheet>
    );
}
