import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import DeviceCard from '../../../components/DeviceCard';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { useDevice } from '../../../hooks/useNetwork';

function Column({ deviceId }) {
    const router = useRouter();
    const device = useDevice(deviceId);
    return (
        <Fill>
            {device && <DeviceCard device={device} onPress={() => router.navigate(`/device/${deviceId}`)} />}
        </Fill>
    );
}

// One card on a phone, two side by side on a tablet.
export default memo(function DeviceLine({ firstId, secondId, columns }) {
    return (
        <Row style={styles.line}>
            <Column deviceId={firstId} />
            {columns === 2 && <Column deviceId={secondId} />}
        </Row>
    );
});

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
});
