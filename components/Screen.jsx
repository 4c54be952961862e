import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sizes, spacing } from '../constants/theme';
import useIsWide from '../hooks/useIsWide';
import BackButton from './BackButton';
import Fill from './Fill';
import FormScrollView from './FormScrollView';
import Glow from './Glow';
import ScreenHeader from './ScreenHeader';
import { PinnedText } from './ThemedText';

// The frame of every screen.
//
//   left, title, right  the header row; `left` is a back button unless given
//   footer              pinned above the safe area and the keyboard
//   scrolls             false when the content is a list that scrolls itself, and so sets its own gutter
//   scrollRef           gets the view that scrolls
//   fullWidth           true to use all of a wide screen, rather than a centred column
export default function Screen({
    left = <BackButton />,
    title,
    right,
    footer,
    scrolls = true,
    fullWidth,
    scrollRef,
    children,
}) {
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const safeArea = {
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        // The keyboard covers the bottom inset, so that much less room is needed.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.ground}
        >
            {!isWide && <Glow />}
            <Fill style={[safeArea, !fullWidth && styles.column]}>
                <ScreenHeader left={left} title={title} right={right} />
                {scrolls ? (
                    <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
                        {children}
                    </FormScrollView>
                ) : (
                    <Fill>{children}</Fill>
                )}
                {Boolean(footer) && (
                    <View style={styles.footer}>
                        <PinnedText>{footer}</PinnedText>
                    </View>
                )}
            </Fill>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1, backgroundColor: palette.screen },
    column: { width: '100%', maxWidth: sizes.formWidth + 2 * spacing.gutter, alignSelf: 'center' },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
    },
    footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
