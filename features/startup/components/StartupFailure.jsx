import { SafeAreaProvider } from 'react-native-safe-area-context';
import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import { describeError } from '../../../services/errorMessages';

export default function StartupFailure({ error, onTryAgain }) {
    return (
        <SafeAreaProvider>
            <Screen left={null} footer={<PillButton icon="refresh" label="Try again" onPress={onTryAgain} />}>
                <EmptyState
                    picture={<Halo icon="database-alert-outline" tone="warning" />}
                    {...describeError(error)}
                />
            </Screen>
        </SafeAreaProvider>
    );
}
