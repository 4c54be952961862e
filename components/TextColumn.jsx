import { StyleSheet, useWindowDimensions, View } from 'react-native';

// In a Row that `wraps`, it takes the room that is left, or a new line if that is less than `minWidth`.
// The minimum grows with the phone's text size.
export default function TextColumn({ minWidth, style, ...viewProps }) {
    const { fontScale } = useWindowDimensions();
    return <View style={[styles.column, { flexBasis: minWidth * fontScale }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, flexShrink: 1 },
});
