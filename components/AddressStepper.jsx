import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COORDINATOR_ADDRESS } from '../constants/limits';
import { maxTextScale, palette, radii, sizes, typeScale } from '../constants/theme';
import { useAdapters } from '../hooks/useApp';
import { freeAddresses } from '../utils/addresses';
import { parseWholeNumber } from '../utils/numbers';
import IconButton from './IconButton';
import Row from './Row';

function StepButton({ icon, label, address, onChange }) {
    const { haptics } = useAdapters();

    function step() {
        haptics.selection();
        onChange(String(address));
    }

    return <IconButton icon={icon} label={label} disabled={!address} style={styles.button} onPress={step} />;
}

// Minus, a typed address, plus. `value` is text, and the buttons skip the addresses of `holders`.
export default function AddressStepper({ label = 'Address', value, holders, wrong, onChange }) {
    const [isFocused, setIsFocused] = useState(false);
    const address = parseWholeNumber(value) || COORDINATOR_ADDRESS;
    const free = freeAddresses(holders);
    const lower = free.filter((candidate) => candidate < address).at(-1);
    const higher = free.find((candidate) => candidate > address);

    return (
        <Row>
            <StepButton icon="minus" label="Lower address" address={lower} onChange={onChange} />
            <TextInput
                aria-label={label}
                value={value}
                inputMode="numeric"
                enterKeyHint="done"
                keyboardAppearance="dark"
                maxFontSizeMultiplier={maxTextScale.title}
                selectTextOnFocus
                selectionColor={palette.accent}
                style={[styles.input, isFocused && styles.focused, wrong && styles.wrong]}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
            />
            <StepButton icon="plus" label="Higher address" address={higher} onChange={onChange} />
        </Row>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.control, height: sizes.control },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control,
        borderWidth: 1,
        borderRadius: radii.row,
        borderColor: palette.outline,
        outlineStyle: 'solid',
        outlineWidth: 0,
        fontFamily: typeScale.title.fontFamily,
        fontSize: typeScale.title.fontSize,
        fontVariant: ['tabular-nums'],
        paddingVertical: 0,
        textAlign: 'center',
        color: palette.ink,
    },
    focused: { borderWidth: 2, borderColor: palette.accent },
    wrong: { borderWidth: 2, borderColor: palette.danger },
});
