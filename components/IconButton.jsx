import { StyleSheet } from 'react-native';
import { palette, radii, sizes } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

// `label` is what a screen reader says.
export default function IconButton({ icon, label, color = 'ink', disabled, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} disabled={disabled} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={disabled ? 'inkMuted' : color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touch,
        height: sizes.touch,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: palette.divider,
    },
});
