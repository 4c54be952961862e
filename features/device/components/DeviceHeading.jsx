import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import OnlineDot from '../../../components/OnlineDot';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useIsConnected } from '../../../hooks/useNetwork';

export default function DeviceHeading({ device }) {
    const router = useRouter();
    const isConnected = useIsConnected();

    return (
        <View>
            <Row gap={spacing.sm}>
                <ThemedText type="title" role="heading" style={styles.name}>
                    {device.name}
                </ThemedText>
                <IconButton
                    icon="pencil-outline"
                    label="Rename"
                    color="accent"
                    disabled={!isConnected}
                    onPress={() => router.navigate(`/device/${device.id}/rename`)}
                />
            </Row>
            <OnlineDot device={device} detail={device.hwId} />
        </View>
    );
}

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
});
