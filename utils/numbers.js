// NaN for anything but a whole number in digits. `Number` alone would take '', '1e2' and '0x10'.
export function parseWholeNumber(text) {
    const digits = text.trim();
    return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isInRange(number, { min, max }) {
    return Number.isInteger(number) && number >= min && number <= max;
}

// Returns why `text` is not a whole number in `range`, or null when it is one.
export function rangeProblem(text, range) {
    return isInRange(parseWholeNumber(text), range)
        ? null
        : `Enter a whole number from ${range.min} to ${range.max}`;
}

export function countOf(count, noun, plural = `${noun}s`) {
    return `${count} ${count === 1 ? noun : plural}`;
}
