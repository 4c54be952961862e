import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { palette, radii, sizes, spacing } from '../constants/theme';
import useIsShort from '../hooks/useIsShort';
import useKeyboardHeight from '../hooks/useKeyboardHeight';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import SheetBody from './SheetBody';
import ThemedText, { PinnedText } from './ThemedText';

// A bottom sheet that opens when it is mounted. `onClose` is called once the user has dismissed it.
// It covers toasts, so errors are shown inside it. With `isRoute` it fills a transparentModal route.
export default function Sheet({ title, subtitle, footer, isRoute = false, onClose, children }) {
    const sheet = useRef(null);
    // The library does not follow a window that changes height, as a tablet's does, so it opens afresh.
    const { height } = useWindowDimensions();
    const isShort = useIsShort();
    // On a small phone, the heading and the buttons would fill all the room above the keyboard.
    const isCramped = useKeyboardHeight() > 0 && isShort;
    const close = () => sheet.current.hide();

    useEffect(() => {
        // The library does not notice a keyboard that is already up, and would open behind it.
        Keyboard.dismiss();
        sheet.current.show();
    }, [height]);

    return (
        <ActionSheet
            key={height}
            ref={sheet}
            isModal={!isRoute}
            // A route closes through the router. Outside a Modal the library leaves its back handler behind.
            closeOnPressBack={!isRoute}
            gestureEnabled
            drawUnderStatusBar={false}
            overlayColor={palette.backdrop}
            defaultOverlayOpacity={1}
            backdropProps={{ 'aria-hidden': true }}
            closeAnimationConfig={{ duration: 250 }}
            containerStyle={styles.sheet}
            indicatorStyle={styles.grip}
            // The library calls this from a timer, even if the sheet has been unmounted meanwhile.
            onClose={() => sheet.current && onClose()}
        >
            <View collapsable={false} style={styles.content} onAccessibilityEscape={close}>
                <Row style={[styles.header, isCramped && styles.hidden]}>
                    <Fill>
                        <PinnedText>
                            <ThemedText type="subtitle" role="heading">
                                {title}
                            </ThemedText>
                            {Boolean(subtitle) && (
                                <ThemedText type="note" color="inkMuted">
                                    {subtitle}
                                </ThemedText>
                            )}
                        </PinnedText>
                    </Fill>
                    <IconButton icon="close" label="Close" onPress={close} />
                </Row>
                <SheetBody contentContainerStyle={[styles.section, Boolean(footer) && styles.aboveFooter]}>
                    {children}
                </SheetBody>
                {Boolean(footer) && (
                    <View style={[styles.section, styles.footer]}>
                        <PinnedText>{footer}</PinnedText>
                    </View>
                )}
            </View>
        </ActionSheet>
    );
}

const styles = StyleSheet.create({
    sheet: {
        maxWidth: sizes.wideScreen,
        alignSelf: 'center',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: palette.sheet,
    },
    grip: { width: 36, height: 4, marginTop: spacing.md, backgroundColor: palette.outline },
    content: { flexShrink: 1 },
    hidden: { display: 'none' },
    header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    aboveFooter: { paddingBottom: spacing.xs },
    footer: { paddingTop: spacing.md },
});
