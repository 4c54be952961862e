import { useState } from 'react';
import ForgetSheet from '../../../components/ForgetSheet';
import PillButton from '../../../components/PillButton';
import TextField from '../../../components/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { isBonded } from '../../../utils/devices';
import { nameLength } from '../../../utils/names';

// A longer name runs out of a small phone's field, and hides the number that was counted on.
const LONGEST_IN_SIGHT = 20;

// `holder` is whatever already has the typed name. One that is no longer bonded can be removed to free it.
export default function NameField({ value, holder, problem, onChange, ...inputProps }) {
    const [toForget, setToForget] = useState(null);

    return (
        <>
            <TextField
                label="Name"
                value={value}
                problem={problem}
                help={nameLength(value) > LONGEST_IN_SIGHT && value}
                suffix={`${nameLength(value)}/${MAX_NAME_LENGTH}`}
                autoCorrect={false}
                enterKeyHint="done"
                selectTextOnFocus
                onChangeText={onChange}
                {...inputProps}
            />
            {holder && !isBonded(holder) && (
                <PillButton
                    kind="quiet"
                    compact
                    label="Remove the old device"
                    onPress={() => setToForget(holder)}
                />
            )}
            {toForget && <ForgetSheet devices={[toForget]} onClose={() => setToForget(null)} />}
        </>
    );
}
