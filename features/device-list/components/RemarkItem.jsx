import ThemedText from '../../../components/ThemedText';

// Why a row of the file is skipped or must be corrected. `name` and `hwId` are optional.
export default function RemarkItem({ row, name, hwId, text }) {
    return (
        <>
            <ThemedText type="bodyStrong" numberOfLines={3}>
                {name ? `Row ${row} · ${name}` : `Row ${row}`}
            </ThemedText>
            <ThemedText type="note" color="inkSoft">{`${text}.`}</ThemedText>
            {Boolean(hwId) && (
                <ThemedText type="mono" color="inkMuted">
                    {hwId}
                </ThemedText>
            )}
        </>
    );
}
