import { StyleSheet, View } from 'react-native';

// Takes the room that its siblings leave.
export default function Fill({ style, ...viewProps }) {
    return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
