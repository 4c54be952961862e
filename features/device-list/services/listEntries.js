import { addressProblem } from '../../../utils/addresses';
import { nameKey, nameLength, nameProblem } from '../../../utils/names';
import { parseWholeNumber } from '../../../utils/numbers';

const ID = /^(?:0x)?([0-9a-f]{8})$/i;
// What a spreadsheet leaves of an ID that it took for a number, such as 123456 or 1.23E+45.
const ID_AS_NUMBER = /^(\d{1,7}|[\d.,]+E\+\d+)$/i;
const MAX_QUOTED_LENGTH = 24;

function quote(cell) {
    return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}

// A column with a number format saves 5 as 5.0 or 5,00.
const parseAddress = (cell) => parseWholeNumber(cell.replace(/[.,]00?$/, ''));

function idCellProblem(cell) {
    if (ID.test(cell)) return null;
    return ID_AS_NUMBER.test(cell)
        ? `The ID ${quote(cell)} seems to have been turned into a number. Type all 8 digits after 0x`
        : `${quote(cell)} is not an ID. An ID has 8 hex digits, such as 0x0A1B2C3D`;
}

function addressCellProblem(cell) {
    const problem = cell === '' ? null : addressProblem(parseAddress(cell), []);
    return problem && `${quote(cell)} cannot be an address. ${problem}`;
}

function nameCellProblem(cell) {
    const problem = cell === '' ? null : nameProblem(cell);
    return problem && `${problem}, and ${quote(cell)} has ${nameLength(cell)}`;
}

function cellProblems({ row, id, address, name }) {
    return [idCellProblem(id), addressCellProblem(address), nameCellProblem(name)]
        .filter(Boolean)
        .map((text) => ({ row, text }));
}

function toEntry({ row, id, address, name }) {
    return {
        row,
        hwId: ID.exec(id)?.[1].toUpperCase() ?? null,
        address: address === '' ? null : parseAddress(address),
        name: name === '' ? null : name,
    };
}

function repeats(entries, keyOf, describe) {
    const firstRows = new Map();
    const problems = [];
    for (const entry of entries) {
        const key = keyOf(entry);
        if (firstRows.has(key)) {
            problems.push({
                row: entry.row,
                text: `${describe(entry)} is also in row ${firstRows.get(key)}`,
            });
        } else if (key) {
            firstRows.set(key, entry.row);
        }
    }
    return problems;
}

// Turns a table's rows into `entries` of { row, hwId, address, name }, with null for an empty cell.
// The entries can be trusted only if there are no `problems`.
export function readEntries(rows) {
    // A row without an ID changes nothing, so nothing in it can be wrong.
    const rowsWithId = rows.filter(({ id }) => id !== '');
    const entries = rows.filter(({ id, address, name }) => id || address || name).map(toEntry);
    const entriesWithId = entries.filter(({ hwId }) => hwId);

    const problems = [
        ...rowsWithId.flatMap(cellProblems),
        ...repeats(
            entriesWithId,
            ({ hwId }) => hwId,
            ({ hwId }) => `The ID ${hwId}`,
        ),
        ...repeats(
            entriesWithId,
            ({ address }) => address,
            ({ address }) => `Address ${address}`,
        ),
        ...repeats(
            entriesWithId,
            ({ name }) => name && nameKey(name),
            ({ name }) => `The name ${quote(name)}`,
        ),
    ];
    return { entries, problems };
}
