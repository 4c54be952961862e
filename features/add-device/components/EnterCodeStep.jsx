import { useState } from 'react';
import { Platform } from 'react-native';
import PillButton from '../../../components/PillButton';
import TextField from '../../../components/TextField';
import { parseDeviceCode } from '../../../utils/deviceCodes';
import useCodeReader from '../hooks/useCodeReader';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import BondStrip from './BondStrip';
import RejectionNotice from './RejectionNotice';
import StepScreen from './StepScreen';

const PATTERN = 'MESH;ID:…;KEY:…;';
const FORM = `A code reads ${PATTERN} with 8 digits in the ID and 32 in the key, from 0–9 and A–F.`;

// These keep the key out of the keyboard's dictionary and the phone's autofill. Many Android keyboards
// learn from every field but a password's.
const NOT_REMEMBERED = {
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    importantForAutofill: 'no',
    keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' }),
};

// People type in groups, and in whichever case the keyboard is in.
const asPrinted = (typed) => typed.replace(/\s/g, '').toUpperCase();

export default function EnterCodeStep() {
    const { dispatch } = useFlow();
    const { take, rejection, setRejection } = useCodeReader();
    const [text, setText] = useState('');
    const isEmpty = text.trim() === '';
    const submit = () => take(parseDeviceCode(asPrinted(text)));

    function edit(newText) {
        setText(newText);
        setRejection(null);
    }

    return (
        <StepScreen
            title="Enter code"
            unsaved={!isEmpty && 'the code'}
            footer={<PillButton label="Continue" disabled={isEmpty} onPress={submit} />}
        >
            <BondStrip inForm />
            <TextField
                label="Device code"
                help={!rejection && `Type or paste it from the label. ${FORM}`}
                placeholder={PATTERN}
                value={text}
                mono
                multiline
                numberOfLines={3}
                submitBehavior="blurAndSubmit"
                autoFocus
                autoCapitalize="characters"
                {...NOT_REMEMBERED}
                enterKeyHint="go"
                onChangeText={edit}
                onSubmitEditing={submit}
            />
            {rejection && <RejectionNotice rejection={rejection} advice={FORM} />}
            {isEmpty && (
                <PillButton
                    kind="text"
                    compact
                    icon={METHODS.qr.icon}
                    label={METHODS.qr.label}
                    onPress={() => dispatch({ type: 'methodChosen', method: 'qr' })}
                />
            )}
        </StepScreen>
    );
}
