import { StyleSheet } from 'react-native';
import { maxTextScale, palette, radii, sizes } from '../constants/theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

export const cellLooks = StyleSheet.create({
    free: { borderColor: palette.live },
    used: { borderColor: palette.raised, backgroundColor: palette.raised },
    current: { borderColor: palette.accent, backgroundColor: palette.action },
    chosen: { borderColor: palette.live, backgroundColor: palette.live },
    refused: { borderWidth: 2, borderColor: palette.danger, backgroundColor: palette.dangerTint },
});

const TEXT_COLORS = {
    free: 'live',
    used: 'inkMuted',
    current: 'onAction',
    chosen: 'screen',
    refused: 'danger',
};

function describe({ holder, isCurrent, isChosen }) {
    if (isCurrent) return { look: 'current', spoken: 'current' };
    if (holder) return { look: isChosen ? 'refused' : 'used', spoken: `used by ${holder.name}` };
    return { look: isChosen ? 'chosen' : 'free', spoken: 'free' };
}

export default function AddressMapCell({ address, holder, isCurrent, isChosen, disabled, onPress }) {
    const { look, spoken } = describe({ holder, isCurrent, isChosen });
    return (
        <Touchable
            aria-label={`Address ${address}, ${spoken}`}
            aria-selected={isChosen}
            disabled={disabled}
            style={[styles.cell, cellLooks[look]]}
            onPress={onPress}
        >
            <ThemedText
                type="bodyStrong"
                color={TEXT_COLORS[look]}
                maxFontSizeMultiplier={maxTextScale.tight}
                tabular
            >
                {address}
            </ThemedText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.touch,
        borderWidth: 1,
        borderRadius: radii.tag,
    },
});
