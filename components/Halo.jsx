import { StyleSheet, View } from 'react-native';
import { radii, spacing, tints } from '../constants/theme';
import IconDisc from './IconDisc';

// The large icon above an outcome. `tone` is a key of `tints`.
export default function Halo({ icon, tone }) {
    return (
        <View style={[styles.halo, tints[tone]]}>
            <IconDisc icon={icon} tone={tone} size={72} iconSize={32} style={styles.disc} />
        </View>
    );
}

const styles = StyleSheet.create({
    halo: { padding: spacing.lg, borderRadius: radii.round },
    disc: { borderWidth: 1 },
});
