import Row from './Row';
import ThemedText from './ThemedText';

// A name on the left and its value on the right.
export default function FactRow({ label, value, mono }) {
    return (
        <Row spread wraps accessible>
            <ThemedText color="inkSoft">{label}</ThemedText>
            <ThemedText type={mono ? 'mono' : 'bodyStrong'} tabular>
                {value}
            </ThemedText>
        </Row>
    );
}
