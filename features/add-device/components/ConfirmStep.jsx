import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import { spacing } from '../../../constants/theme';
import useIsShort from '../../../hooks/useIsShort';
import useKeyboardHeight from '../../../hooks/useKeyboardHeight';
import { defaultDeviceName } from '../../../utils/names';
import useBondForm from '../hooks/useBondForm';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import AddressField from './AddressField';
import AlreadyAddedNotice from './AlreadyAddedNotice';
import BondStrip from './BondStrip';
import DeviceIdCard from './DeviceIdCard';
import LabelNotices from './LabelNotices';
import MethodSwitch from './MethodSwitch';
import NameField from './NameField';
import ReplacementCard from './ReplacementCard';
import StepScreen from './StepScreen';

const BY_CODE = { title: 'Confirm device', text: 'Check that the ID matches the label.' };
const BY_BUTTON = {
    title: 'Manual bonding',
    text: "Press the device's button, and no other's. Its ID is shown once it has bonded.",
};

function BondHint({ hasCode, mustWaitForRadio }) {
    if (hasCode) {
        return (
            <Hint icon="key-outline" centered>
                The device key is sent once and never stored.
            </Hint>
        );
    }
    if (mustWaitForRadio) {
        return (
            <Hint icon="clock-outline" color="warning" centered>
                Wait for the other bonds to finish.
            </Hint>
        );
    }
    return (
        <Hint icon={METHODS.manual.icon} color="accent" centered>
            Press the device&apos;s button first.
        </Hint>
    );
}

export default function ConfirmStep() {
    const { flow, dispatch } = useFlow();
    const form = useBondForm();
    const { replaced, returning } = form;
    const hwId = flow.code?.hwId;
    const { icon, done } = METHODS[flow.method];
    const heading = hwId ? BY_CODE : BY_BUTTON;
    const title = replaced ? 'Replace device?' : heading.title;
    const button = replaced
        ? { icon: 'swap-horizontal', label: 'Replace' }
        : { icon: 'link-variant', label: 'Bond' };
    // The ID, address and name must all be in sight when Bond is tapped, so the heading gives way.
    const isShort = useIsShort();

    // The name is the last field, so the rest makes way while the keyboard would cover it.
    const [isNameFocused, setIsNameFocused] = useState(false);
    const isNaming = useKeyboardHeight() > 0 && isNameFocused;

    return (
        <StepScreen
            title={(isShort || isNaming) && title}
            unsaved={form.hasTypedName && 'the name'}
            footer={<PillButton {...button} disabled={!form.canSubmit} onPress={form.submit} />}
            onBack={hwId && (() => dispatch({ type: 'wentBack' }))}
        >
            <OfflineNotice text="Devices cannot be added." />
            <ErrorNotice error={form.error} />
            {form.isAlreadyHere && <AlreadyAddedNotice hwId={hwId} />}
            {form.isAlreadyReplaced && (
                <Notice icon="clock-outline" title="Another unit is already taking its place" />
            )}
            <View style={[styles.device, isNaming && styles.hidden]}>
                <BondStrip inForm />
                {!isShort && <PageHeading title={title} text={heading.text} />}
                {hwId && <DeviceIdCard hwId={hwId} icon={icon} note={done} />}
                {hwId && (
                    <LabelNotices
                        hwId={hwId}
                        name={form.nameField.value}
                        returning={returning}
                        earlierTry={form.earlierTry}
                    />
                )}
                {replaced && <ReplacementCard device={replaced} />}
                {!replaced?.address && <AddressField {...form.addressField} />}
            </View>
            {!replaced && (
                <NameField
                    {...form.nameField}
                    placeholder={returning?.name ?? (hwId ? defaultDeviceName(hwId) : 'Optional')}
                    onFocus={() => setIsNameFocused(true)}
                    onBlur={() => setIsNameFocused(false)}
                />
            )}
            <View style={styles.bottom}>
                <BondHint hasCode={Boolean(hwId)} mustWaitForRadio={form.mustWaitForRadio} />
                {!hwId && !form.hasTypedName && <MethodSwitch />}
            </View>
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    device: { gap: spacing.md },
    bottom: { gap: spacing.md, marginTop: 'auto' },
    hidden: { display: 'none' },
});
