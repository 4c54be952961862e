export function idsOf(records) {
    return records.map((record) => record.id);
}
