import { StyleSheet, useWindowDimensions, View } from 'react-native';

// In a Row that `wraps`, it takes the room that is left, or a new line if that is less than `minWidth`.
// The minimum grows with the phone's text size.
export default function TextColumn({ minWidth, style, ...viewProps }) {
    const { fontScale } = useWindowDimensions();
    return <View style={[styles.column, { flexBasis: minWidth * fontScale }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    // Not `flexShrink`: Yoga ignores the basis of a row's only child that both grows and shrinks.
    column: { flexGrow: 1, maxWidth: '100%' },
});
