import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import Card from './Card';
import Fill from './Fill';
import Icon from './Icon';
import PillButton from './PillButton';
import Row from './Row';
import ThemedText from './ThemedText';

// A lasting state: what happened and what to do. Each of `actions` is the props of a PillButton.
// A single short action sits beside the words when there is room.
export default function Notice({ tone = 'warning', icon, title, text, actions = [] }) {
    // The screens underneath stay mounted, and would talk over the one in front.
    useAnnouncement(useIsFocused() && title);

    return (
        <Card tone={tone} role="alert" style={styles.notice}>
            <Row wraps gap={spacing.sm}>
                <Row gap={spacing.sm} style={[styles.words, actions.length > 1 && styles.ownLine]}>
                    {icon && <Icon name={icon} color={tone} />}
                    <Fill>
                        <ThemedText type="bodyStrong" color={tone}>
                            {title}
                        </ThemedText>
                        {Boolean(text) && (
                            <ThemedText type="note" color="inkSoft">
                                {text}
                            </ThemedText>
                        )}
                    </Fill>
                </Row>
                {actions.map((action) => (
                    <View key={action.label} style={styles.action}>
                        <PillButton kind="quiet" compact {...action} />
                    </View>
                ))}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    notice: { paddingVertical: spacing.md },
    words: { flexGrow: 100, flexShrink: 1, flexBasis: 180, alignItems: 'flex-start' },
    ownLine: { flexBasis: '100%' },
    action: { flexGrow: 1, maxWidth: '100%' },
});
