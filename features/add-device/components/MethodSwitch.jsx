import { StyleSheet } from 'react-native';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import useFlow from '../hooks/useFlow';
import useMethods from '../hooks/useMethods';
import { METHODS } from '../utils/methods';

// The other ways to add a device, side by side.
export default function MethodSwitch() {
    const { flow, dispatch } = useFlow();
    return (
        <Row gap={spacing.sm} wraps>
            {useMethods([flow.method, 'code']).map((method) => (
                <PillButton
                    key={method}
                    kind="quiet"
                    compact
                    icon={METHODS[method].icon}
                    label={METHODS[method].label}
                    style={styles.button}
                    onPress={() => dispatch({ type: 'methodChosen', method })}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
