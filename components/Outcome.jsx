import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import ThemedText from './ThemedText';

// A picture, a heading and one sentence, centred. The heading is announced.
export default function Outcome({ picture, title, text }) {
    useAnnouncement(title);

    return (
        <View style={styles.outcome}>
            {picture && <View style={styles.picture}>{picture}</View>}
            <ThemedText type="subtitle" role="heading" centered style={styles.words}>
                {title}
            </ThemedText>
            <ThemedText color="inkSoft" centered style={styles.words}>
                {text}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
    picture: { marginBottom: spacing.md },
    words: { width: '100%', maxWidth: 320 },
});
