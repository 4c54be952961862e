import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

// One quiet line of help, behind a small icon.
export default function Hint({ icon = 'information-outline', color = 'inkMuted', centered, children }) {
    return (
        <Row gap={spacing.dense} style={[styles.hint, centered && styles.centered]}>
            <Icon name={icon} size={16} color={color} />
            <ThemedText type="note" color={color} style={styles.text}>
                {children}
            </ThemedText>
        </Row>
    );
}

const styles = StyleSheet.create({
    hint: { alignItems: 'flex-start', paddingHorizontal: spacing.xs },
    centered: { justifyContent: 'center' },
    text: { flexShrink: 1 },
});
