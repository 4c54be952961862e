// A spreadsheet runs "=1+1" as a formula, and turns "1.10" into 1.1 and "May 2" into a date.
// An apostrophe in front keeps such a cell as text.
const NOT_TAKEN_AS_TEXT = [
    /^[=+\-@＝＋－＠]/,
    /^[\d.,(#$£€¥]/,
    /^(true|false)$/i,
    /^(jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\W*\d/i,
    /^(january|february|march|april|may|june|july|august|september|october|november|december)\W*\d/i,
    /^(mon|tues|wednes|thurs|fri|satur|sun)day\b.*\d/i,
    // A name's own apostrophe must not be mistaken for the guard.
    /^'/,
];

const needsGuard = (text) => NOT_TAKEN_AS_TEXT.some((pattern) => pattern.test(text));

export function guardText(text) {
    return needsGuard(text) ? `'${text}` : text;
}

// Leaves an apostrophe that `guardText` would not have written, as in "'t Hoekje".
export function unguardText(cell) {
    return cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
}
