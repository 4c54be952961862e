import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { actionGradient, radii } from '../constants/theme';

// Fills a fully round parent, left to right.
export default function Gradient({ colors = actionGradient }) {
    return (
        <LinearGradient
            colors={colors}
            start={[0, 0.5]}
            end={[1, 0.5]}
            style={[StyleSheet.absoluteFill, styles.round]}
        />
    );
}

const styles = StyleSheet.create({
    round: { borderRadius: radii.round, overflow: 'hidden' },
});
