import { useRouter } from 'expo-router';
import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';

export default function CrashScreen({ retry }) {
    const router = useRouter();
    const buttons = (
        <>
            <PillButton icon="refresh" label="Try again" onPress={retry} />
            <PillButton kind="quiet" label="Back to Networks" onPress={() => router.dismissTo('/networks')} />
        </>
    );

    return (
        <Screen left={null} footer={buttons}>
            <EmptyState
                picture={<Halo icon="alert-outline" tone="danger" />}
                title="This screen stopped working"
                text="Your networks, names and readings are safe on this phone."
            />
        </Screen>
    );
}
