import { useState } from 'react';
import PillButton from '../../../components/PillButton';
import TextField from '../../../components/TextField';
import { parseDeviceCode } from '../../../utils/deviceCodes';
import useCodeReader from '../hooks/useCodeReader';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import BondStrip from './BondStrip';
import RejectionNotice from './RejectionNotice';
import StepScreen from './StepScreen';

const FORM = 'The ID has 8 digits and the key 32, from 0–9 and A–F. Each ends with a semicolon.';

export default function EnterCodeStep() {
    const { dispatch } = useFlow();
    const { take, rejection, setRejection } = useCodeReader();
    const [text, setText] = useState('');
    const isEmpty = text.trim() === '';
    const submit = () => take(parseDeviceCode(text));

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
                placeholder="MESH;ID:…;KEY:…;"
                value={text}
                mono
                multiline
                numberOfLines={3}
                submitBehavior="blurAndSubmit"
                autoFocus
                autoCapitalize="characters"
                // These keep the key out of the keyboard's dictionary and the phone's autofill.
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                importantForAutofill="no"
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
