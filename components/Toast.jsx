import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { palette, radii, sizes, spacing } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import Fill from './Fill';
import IconDisc from './IconDisc';
import ThemedText from './ThemedText';

const RISE = FadeInDown.springify().damping(18).stiffness(200).mass(1);

export default function Toast({ title, text }) {
    useAnnouncement(`${title}. ${text}`);

    return (
        <Animated.View role="alert" entering={RISE} style={styles.toast}>
            <IconDisc icon="alert-outline" tone="danger" size={40} />
            <Fill>
                <ThemedText type="bodyStrong">{title}</ThemedText>
                <ThemedText type="note" color="inkSoft">
                    {text}
                </ThemedText>
            </Fill>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        flexDirection: 'row',
        alignSelf: 'center',
        gap: spacing.md,
        width: '100%',
        maxWidth: sizes.formWidth,
        padding: spacing.lg,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: palette.dangerEdge,
        backgroundColor: palette.raised,
        boxShadow: `0 8px 24px ${palette.backdrop}`,
        pointerEvents: 'none',
    },
});
