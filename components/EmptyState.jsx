import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import Outcome from './Outcome';

// An Outcome in the middle of the room that is left. `children` is the next action, unless that is pinned.
export default function EmptyState({ children, ...outcomeProps }) {
    return (
        <View style={styles.middle}>
            <Outcome {...outcomeProps} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    middle: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
