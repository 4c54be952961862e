import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import useMethods from '../hooks/useMethods';
import { METHODS } from '../utils/methods';

function MethodRow({ method, isFirstChoice, disabled, onPress }) {
    const { label, help, icon } = METHODS[method];
    return (
        <Card
            tone={isFirstChoice ? 'accent' : undefined}
            aria-label={label}
            accessibilityHint={help}
            disabled={disabled}
            style={styles.row}
            onPress={onPress}
        >
            <Row>
                <IconDisc icon={icon} tone={isFirstChoice ? 'gradient' : 'accent'} />
                <Fill>
                    <ThemedText type="label" color={disabled ? 'inkMuted' : 'ink'}>
                        {label}
                    </ThemedText>
                    <ThemedText type="note" color="inkMuted">
                        {help}
                    </ThemedText>
                </Fill>
                {!disabled && <Icon name="chevron-right" color="inkMuted" />}
            </Row>
        </Card>
    );
}

export default function MethodList({ except, disabled, onChoose }) {
    return (
        <View style={styles.list}>
            {useMethods(except).map((method) => (
                <MethodRow
                    key={method}
                    method={method}
                    isFirstChoice={method === 'qr' && !disabled}
                    disabled={disabled}
                    onPress={() => onChoose(method)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    row: { paddingVertical: spacing.md },
});
