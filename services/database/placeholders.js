// "?, ?, ?", one for each of `values`.
export function placeholders(values) {
    return values.map(() => '?').join(', ');
}

// "(?, ?), (?, ?)", one group for each of `rows`.
export function rowPlaceholders(rows) {
    return rows.map((row) => `(${placeholders(row)})`).join(', ');
}
