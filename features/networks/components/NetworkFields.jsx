import { Platform, StyleSheet } from 'react-native';
import FormField from '../../../components/FormField';
import Row from '../../../components/Row';
import TextColumn from '../../../components/TextColumn';
import { spacing } from '../../../constants/theme';
import { portProblem } from '../../../utils/hosts';
import { parseWholeNumber } from '../../../utils/numbers';
import { optionalNameProblem } from '../utils/networkNames';
import { typedHostProblem } from '../utils/typedHost';

// A decimal pad has no letters, and in many countries a comma in place of the dot.
const HOST_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'url' });

// `form` comes from useNetworkForm. `onSubmit` is what the keyboard's return key does.
export default function NetworkFields({ form, editable, onSubmit }) {
    const everyField = { control: form.control, editable, returnKeyType: 'go', onSubmitEditing: onSubmit };

    return (
        <>
            <Row wraps gap={spacing.sm} style={styles.endpoint}>
                <TextColumn minWidth={170}>
                    <FormField
                        {...everyField}
                        name="host"
                        label="Gateway host"
                        placeholder="IP or name"
                        mono
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        keyboardType={HOST_KEYBOARD}
                        findProblem={typedHostProblem}
                        onBlur={form.tidyHost}
                    />
                </TextColumn>
                <TextColumn minWidth={96} style={styles.port}>
                    <FormField
                        {...everyField}
                        name="port"
                        label="Port"
                        mono
                        keyboardType="number-pad"
                        selectTextOnFocus
                        findProblem={(text) => portProblem(parseWholeNumber(text))}
                    />
                </TextColumn>
            </Row>
            <FormField
                {...everyField}
                name="name"
                label="Name (optional)"
                autoCapitalize="words"
                autoComplete="off"
                findProblem={optionalNameProblem}
            />
        </>
    );
}

const styles = StyleSheet.create({
    endpoint: { alignItems: 'flex-start' },
    port: { flexGrow: 0 },
});
