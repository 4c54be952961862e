import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { palette, radii, spacing, tints } from '../../../constants/theme';

// Swiping `children` to the left uncovers a Delete button.
export default function SwipeToDelete({ name, onDelete, children }) {
    function renderButton(progress, translation, swipeable) {
        function handlePress() {
            swipeable.close();
            onDelete();
        }
        return (
            <Touchable aria-label={`Delete ${name}`} style={styles.button} onPress={handlePress}>
                <Icon name="trash-can-outline" color="danger" />
                <ThemedText type="bodyStrong" color="danger">
                    Delete
                </ThemedText>
            </Touchable>
        );
    }

    return (
        <Swipeable
            renderRightActions={renderButton}
            overshootRight={false}
            childrenContainerStyle={styles.cover}
        >
            {children}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    // Without a ground of its own, a pressed row would let the button show through.
    cover: { borderRadius: radii.card, backgroundColor: palette.screen },
    button: {
        ...tints.danger,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        margin: 1,
        marginLeft: spacing.sm,
        paddingHorizontal: spacing.gutter,
        borderWidth: 1,
        borderRadius: radii.card,
    },
});
