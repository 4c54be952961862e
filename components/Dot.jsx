import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../constants/theme';

export default function Dot({ color, hollow }) {
    return (
        <View
            style={[
                styles.dot,
                { borderColor: palette[color] },
                !hollow && { backgroundColor: palette[color] },
            ]}
        />
    );
}

const styles = StyleSheet.create({
    dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radii.round },
});
