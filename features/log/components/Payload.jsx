import Card from '../../../components/Card';
import SectionHeading from '../../../components/SectionHeading';
import ThemedText from '../../../components/ThemedText';

export default function Payload({ title, text }) {
    return (
        <>
            <SectionHeading title={title} />
            <Card>
                {text === '' ? (
                    <ThemedText color="inkMuted">None</ThemedText>
                ) : (
                    <ThemedText type="mono" selectable>
                        {text}
                    </ThemedText>
                )}
            </Card>
        </>
    );
}
