import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, spacing } from '../constants/theme';
import { useAdapters } from '../hooks/useApp';
import { ALL_ADDRESSES, formatAddressRange, freeAddresses } from '../utils/addresses';
import AddressMapCell, { cellLooks } from './AddressMapCell';
import Row from './Row';
import Segments from './Segments';
import ThemedText from './ThemedText';

const RANGE_SIZE = 60;
const RANGES = [0, 1, 2, 3].map((range) => ALL_ADDRESSES.slice(range * RANGE_SIZE, (range + 1) * RANGE_SIZE));
const RANGE_OPTIONS = RANGES.map((addresses, value) => ({
    value,
    label: formatAddressRange(addresses[0], addresses.at(-1)),
}));
const NARROWEST_FOR_SIX_COLUMNS = 340;

const rangeOf = (address) => RANGE_OPTIONS.find(({ value }) => RANGES[value].includes(address))?.value;

function Key({ label, style }) {
    return (
        <Row gap={spacing.dense} aria-hidden>
            <View style={[styles.swatch, style]} />
            <ThemedText type="caption" color="inkSoft">
                {label}
            </ThemedText>
        </Row>
    );
}

// Addresses 1–239, a range at a time. `holders` holds { address, name }, and `current` is optional.
// `onPick` is called for used addresses too, so that the caller can name the holder.
export default function AddressMap({ holders, current, chosen, disabled, onPick }) {
    const { haptics } = useAdapters();
    const isNarrow = useWindowDimensions().width < NARROWEST_FOR_SIX_COLUMNS;
    // A range that the user turns to stays in view until another address is chosen.
    const [turnedTo, setTurnedTo] = useState(null);
    if (turnedTo && !Object.is(turnedTo.chosen, chosen)) setTurnedTo(null);

    const range = turnedTo?.range ?? rangeOf(chosen) ?? rangeOf(current) ?? 0;
    const holderAt = new Map(holders.map((holder) => [holder.address, holder]));

    function pick(address) {
        haptics.selection();
        onPick(address);
    }

    return (
        <View style={styles.map}>
            <Segments
                label="Range of addresses"
                options={RANGE_OPTIONS}
                value={range}
                onChange={(value) => setTurnedTo({ range: value, chosen })}
            />
            <Row spread wraps style={styles.legend}>
                <Row>
                    <Key label="Free" style={cellLooks.free} />
                    <Key label="Used" style={[cellLooks.used, styles.outlined]} />
                    {Boolean(current) && <Key label="Current" style={cellLooks.current} />}
                </Row>
                <ThemedText type="caption" color="inkSoft" tabular>
                    {freeAddresses(holders).length} of {ALL_ADDRESSES.length} free
                </ThemedText>
            </Row>
            <View style={styles.grid}>
                {RANGES[range].map((address) => (
                    <View key={address} style={[styles.place, isNarrow && styles.oneOfFive]}>
                        <AddressMapCell
                            address={address}
                            holder={holderAt.get(address)}
                            isCurrent={address === current}
                            isChosen={address === chosen}
                            disabled={disabled}
                            onPress={() => pick(address)}
                        />
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    map: { gap: spacing.md },
    legend: { paddingHorizontal: spacing.xs },
    swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
    outlined: { borderColor: palette.outline },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.dense / 2 },
    place: { width: '16.66%', padding: spacing.dense / 2 },
    oneOfFive: { width: '19.99%' },
});
