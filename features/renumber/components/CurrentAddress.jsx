import { StyleSheet, View } from 'react-native';
import FieldLabel from '../../../components/FieldLabel';
import Icon from '../../../components/Icon';
import NumberTag from '../../../components/NumberTag';
import Row from '../../../components/Row';
import { radii, sizes, spacing } from '../../../constants/theme';

// Lines up with the field for the new address, and points at it.
export default function CurrentAddress({ address }) {
    return (
        <View style={styles.current}>
            <FieldLabel>Current</FieldLabel>
            <Row>
                <NumberTag
                    number={address}
                    label={`Current address ${address}`}
                    tone="old"
                    type="subtitle"
                    style={styles.tag}
                />
                <Icon name="arrow-right" color="inkMuted" />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    current: { gap: spacing.dense },
    tag: { minWidth: 76, minHeight: sizes.control, borderRadius: radii.card },
});
