import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Row from './Row';
import ThemedText from './ThemedText';

// `children` sit at the right-hand end.
export default function SectionHeading({ title, children }) {
    return (
        <Row spread wraps style={styles.heading}>
            <ThemedText type="overline" color="inkMuted" role="heading">
                {title}
            </ThemedText>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: spacing.xs, rowGap: 0 },
});
