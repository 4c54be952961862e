import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import ForgetSheet from '../../../components/ForgetSheet';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useDevice } from '../../../hooks/useNetwork';

export default function UnbondedRow({ deviceId }) {
    const router = useRouter();
    const device = useDevice(deviceId);
    const [isAsking, setIsAsking] = useState(false);
    if (!device) return null;

    return (
        <>
            <Card style={styles.card}>
                <Row>
                    <Touchable style={styles.device} onPress={() => router.navigate(`/device/${deviceId}`)}>
                        <ThemedText type="label" color="inkSoft">
                            {device.name}
                        </ThemedText>
                        <ThemedText type="mono" color="inkMuted">
                            {device.hwId}
                        </ThemedText>
                    </Touchable>
                    <IconButton
                        icon="trash-can-outline"
                        color="danger"
                        label={`Remove ${device.name}`}
                        onPress={() => setIsAsking(true)}
                    />
                </Row>
            </Card>
            {isAsking && <ForgetSheet devices={[device]} onClose={() => setIsAsking(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.md },
    device: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
});
