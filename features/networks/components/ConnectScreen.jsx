import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import FormField from '../../../components/FormField';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { DEFAULT_PORT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { hostProblem, portProblem } from '../../../utils/hosts';
import { cleanName, nameProblem } from '../../../utils/names';
import { parseWholeNumber } from '../../../utils/numbers';
import { joinNetwork } from '../services/joinNetwork';

const cleanHost = (text) => text.trim().toLowerCase();

export default function ConnectScreen() {
    const app = useApp();
    const router = useRouter();
    const { control, handleSubmit } = useForm({
        defaultValues: { host: '', port: String(DEFAULT_PORT), name: '' },
    });
    const connect = useAction(async ({ host, port, name }) => {
        await joinNetwork(app, { host: cleanHost(host), port: parseWholeNumber(port), name });
        router.replace('/home');
    });

    return (
        <Screen
            footer={<PillButton label="Connect" busy={connect.busy} onPress={handleSubmit(connect.run)} />}
        >
            <PageHeading title="Connect" text="Enter your gateway's host and port." />
            <Row gap={spacing.sm} style={styles.endpoint}>
                <FormField
                    control={control}
                    name="host"
                    label="Gateway host"
                    mono
                    autoCapitalize="none"
                    autoCorrect={false}
                    keyboardType="url"
                    findProblem={(text) => hostProblem(cleanHost(text))}
                    style={styles.host}
                />
                <FormField
                    control={control}
                    name="port"
                    label="Port"
                    mono
                    keyboardType="number-pad"
                    findProblem={(text) => portProblem(parseWholeNumber(text))}
                    style={styles.port}
                />
            </Row>
            <FormField
                control={control}
                name="name"
                label="Name (optional)"
                findProblem={(text) => (cleanName(text) ? nameProblem(text) : null)}
            />
            <ErrorNotice error={connect.error} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    endpoint: { alignItems: 'flex-start' },
    host: { flex: 1 },
    port: { width: 92 },
});
