import { StyleSheet, View } from 'react-native';
import { radii, tints } from '../constants/theme';
import Gradient from './Gradient';
import Icon from './Icon';

// An icon on a round ground. `tone` is a key of `tints`, or 'gradient'.
export default function IconDisc({ icon, tone = 'accent', size = 44, iconSize = 20, style }) {
    const isGradient = tone === 'gradient';
    return (
        <View style={[styles.disc, tints[tone], { width: size, height: size }, style]}>
            {isGradient && <Gradient />}
            <Icon name={icon} size={iconSize} color={isGradient ? 'onAction' : tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
