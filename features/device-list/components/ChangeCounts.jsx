import BigFigure from '../../../components/BigFigure';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import useAnnouncement from '../../../hooks/useAnnouncement';

export default function ChangeCounts({ renames, moves, skipped }) {
    const counts = [
        { count: renames.length, label: renames.length === 1 ? 'new name' : 'new names' },
        { count: moves.length, label: moves.length === 1 ? 'new address' : 'new addresses' },
        { count: skipped.length, label: 'skipped' },
    ];
    const summary = counts.map(({ count, label }) => `${count} ${label}`).join(', ');
    useAnnouncement(summary);

    return (
        <Card accessible aria-label={summary}>
            <Row wraps>
                {counts.map(({ count, label }) => (
                    <BigFigure key={label} value={count} label={label} />
                ))}
            </Row>
        </Card>
    );
}
