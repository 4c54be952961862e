import { readEntries } from './listEntries';
import { findTable } from './listTable';

export const MAX_FILE_BYTES = 1024 * 1024;

const TOO_LARGE = {
    title: 'This file is over 1 MB',
    text: 'A device list is far smaller. Choose a CSV file that holds only the list.',
};
const NOT_UTF8 = {
    title: 'This file is not UTF-8 text',
    text: 'Open it in your spreadsheet, save it as “CSV UTF-8”, then choose that file.',
};
const NO_HEADER = {
    title: 'No header row found',
    text: 'The list needs a column headed ID, and one headed Name or Address, with commas, semicolons or tabs between them.',
};
const NO_DEVICES = {
    title: 'This list is empty',
    text: 'Add a row for each device under the header, then choose the file again.',
};

const byRow = (first, second) => first.row - second.row;
const refused = (refusal) => ({ refusal, problems: [], entries: [] });
const toCorrect = (problems) => ({ refusal: null, problems: problems.sort(byRow), entries: [] });

// Null for anything but UTF-8 text. UTF-16 can be valid UTF-8, but is then full of NULs.
function decode(bytes) {
    try {
        const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
        return text.includes('\0') ? null : text;
    } catch {
        return null;
    }
}

// Reads a picked file. Resolves with { refusal, problems, entries }, of which only one holds anything:
//
//   refusal   { title, text }, when the file is no device list
//   problems  { row, text } for each thing to correct
//   entries   { row, hwId, address, name }, with null for an empty cell
export async function readDeviceList(file) {
    if (file.size > MAX_FILE_BYTES) return refused(TOO_LARGE);
    const bytes = await file.readBytes();
    // A cloud drive need not know a file's size before it is read.
    if (bytes.length > MAX_FILE_BYTES) return refused(TOO_LARGE);

    const text = decode(bytes);
    if (text === null) return refused(NOT_UTF8);

    const table = findTable(text);
    if (!table) return refused(NO_HEADER);
    if (table.problems.length > 0) return toCorrect(table.problems);

    const { entries, problems } = readEntries(table.rows);
    if (problems.length > 0) return toCorrect(problems);
    return entries.length > 0 ? { refusal: null, problems: [], entries } : refused(NO_DEVICES);
}
