import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import ThemedText from './ThemedText';

export default function PageHeading({ title, text }) {
    return (
        <View style={styles.heading}>
            <ThemedText type="title" role="heading">
                {title}
            </ThemedText>
            {Boolean(text) && <ThemedText color="inkSoft">{text}</ThemedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
