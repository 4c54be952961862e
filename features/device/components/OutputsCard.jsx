import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import OutputRow from '../../../components/OutputRow';
import SectionHeading from '../../../components/SectionHeading';
import { spacing } from '../../../constants/theme';

export default function OutputsCard({ device }) {
    if (device.outputs.length === 0) return null;

    return (
        <>
            <SectionHeading title="Outputs" />
            <Card style={styles.card}>
                {device.outputs.map((output) => (
                    <OutputRow key={output.id} device={device} output={output} />
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.sm },
});
