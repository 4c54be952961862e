import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';
import { exportDeviceList } from '../../../services/deviceList/exportDeviceList';

export default function DeviceListActions() {
    const app = useApp();
    const network = useNetwork();
    const router = useRouter();
    const exporting = useAction(() =>
        exportDeviceList(app, network.id).catch((error) =>
            app.toasts.showError(error, 'The list was not exported'),
        ),
    );

    return (
        <Row gap={0}>
            <PillButton
                kind="text"
                compact
                label="Import device list"
                style={styles.button}
                onPress={() => router.navigate('/import-list')}
            />
            <PillButton
                kind="text"
                compact
                label="Export device list"
                disabled={exporting.busy}
                style={styles.button}
                onPress={exporting.run}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    // Both labels fit on one line of the narrowest phone only without a ground, icon or spinner.
    button: { flex: 1 },
});
