import { useState } from 'react';
import { useForm } from 'react-hook-form';
import FormField from '../../../components/FormField';
import Hint from '../../../components/Hint';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import Segments from '../../../components/Segments';
import Sheet from '../../../components/Sheet';
import { ADDRESS_RANGE_TEXT, addressProblem } from '../../../utils/addresses';
import { countOf, parseWholeNumber } from '../../../utils/numbers';
import { numberFromDraft } from '../utils/drafts';
import { planProblem } from '../utils/planner';

const ORDERS = [
    { value: 'address', label: 'Address', hint: 'They keep their present order.' },
    { value: 'name', label: 'Name', hint: 'A to Z, with Room 2 before Room 10.' },
    { value: 'selection', label: 'Selection', hint: 'The order in which you ticked them.' },
];

export default function NumberFromSheet({ selected, devices, onDraft, onClose }) {
    const [order, setOrder] = useState('address');
    const { control, handleSubmit } = useForm({
        defaultValues: { first: String(Math.min(...selected.map((device) => device.address))) },
    });

    const draftFrom = (text) => numberFromDraft(selected, parseWholeNumber(text), order);
    const preview = handleSubmit(({ first }) => onDraft(draftFrom(first)));

    function findProblem(text) {
        const notAnAddress = addressProblem(parseWholeNumber(text), []);
        if (notAnAddress) return notAnAddress;
        const problem = planProblem(devices, draftFrom(text).targets);
        return problem && `${problem.title}. ${problem.text}`;
    }

    return (
        <Sheet
            title="Number from…"
            subtitle={`${countOf(selected.length, 'device')} selected`}
            footer={<PillButton label="Preview" onPress={preview} />}
            onClose={onClose}
        >
            <FormField
                control={control}
                name="first"
                label="First address"
                suffix={ADDRESS_RANGE_TEXT}
                keyboardType="number-pad"
                selectTextOnFocus
                findProblem={findProblem}
            />
            <SectionHeading title="In the order of" />
            <Segments label="In the order of" options={ORDERS} value={order} onChange={setOrder} />
            <Hint>{ORDERS.find(({ value }) => value === order).hint}</Hint>
        </Sheet>
    );
}
