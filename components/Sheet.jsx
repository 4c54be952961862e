import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { palette, radii, sizes, spacing } from '../constants/theme';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import ThemedText from './ThemedText';

// A bottom sheet that opens when it is mounted. `onClose` is called once the user has dismissed it.
// It covers toasts, so errors are shown inside it. With `isRoute` it fills a transparentModal route.
export default function Sheet({ title, subtitle, footer, isRoute = false, onClose, children }) {
    const sheet = useRef(null);
    // The library does not follow a window that changes height, as a tablet's does, so it opens afresh.
    const { height } = useWindowDimensions();
    useEffect(() => {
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
            <Row style={styles.header}>
                <Fill>
                    <ThemedText type="subtitle" role="heading">
                        {title}
                    </ThemedText>
                    {Boolean(subtitle) && (
                        <ThemedText type="note" color="inkMuted">
                            {subtitle}
                        </ThemedText>
                    )}
                </Fill>
                <IconButton icon="close" label="Close" onPress={() => sheet.current.hide()} />
            </Row>
            <ScrollView
                style={styles.body}
                contentContainerStyle={[styles.section, Boolean(footer) && styles.aboveFooter]}
                keyboardShouldPersistTaps="handled"
            >
                {children}
            </ScrollView>
            {Boolean(footer) && <View style={[styles.section, styles.footer]}>{footer}</View>}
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
    header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    body: { flexGrow: 0, flexShrink: 1 },
    section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    aboveFooter: { paddingBottom: spacing.xs },
    footer: { paddingTop: spacing.md },
});
