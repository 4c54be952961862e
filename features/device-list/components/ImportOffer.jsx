import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import useImportOffer from '../hooks/useImportOffer';

export default function ImportOffer() {
    const router = useRouter();
    const { isOffered, dismiss } = useImportOffer();
    if (!isOffered) return null;

    return (
        <Card style={styles.card}>
            <Touchable
                aria-label="Import device list"
                style={styles.offer}
                onPress={() => router.navigate('/import-list')}
            >
                <Icon name="file-import-outline" color="accent" />
                <Fill>
                    <ThemedText type="bodyStrong" color="accent">
                        Import device list
                    </ThemedText>
                    <ThemedText type="note" color="inkSoft">
                        Name all devices at once.
                    </ThemedText>
                </Fill>
            </Touchable>
            <IconButton icon="close" label="Dismiss import offer" onPress={dismiss} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingRight: spacing.sm,
    },
    offer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
});
