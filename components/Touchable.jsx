import { Pressable, StyleSheet } from 'react-native';

// Anything that can be tapped. It is a button unless given another `role`.
export default function Touchable({ style, ...pressableProps }) {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.75 },
});
