import { StyleSheet } from 'react-native';
import Gradient from '../../../components/Gradient';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { palette, radii, spacing } from '../../../constants/theme';

export default function AddButton({ label, disabled, onPress }) {
    return (
        <Touchable aria-label={label} disabled={disabled} style={styles.button} onPress={onPress}>
            {!disabled && <Gradient />}
            <Icon name="plus" size={28} color={disabled ? 'inkMuted' : 'onAction'} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.gutter,
        bottom: spacing.md,
        width: 60,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: palette.track,
        boxShadow: `0 6px 20px ${palette.backdrop}`,
    },
});
