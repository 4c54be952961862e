import Papa from 'papaparse';
import { unguardText } from '../../../services/deviceList/textCells';
import { cleanName, nameKey } from '../../../utils/names';

const DELIMITERS = [',', ';', '\t'];
const HEADINGS = { id: 'ID', address: 'Address', name: 'Name' };

// "ID", "Device ID" and "device_id" all head the same column.
const columnOf = (cell) => nameKey(cell).replace(/^device[ _-]?/, '');

function isHeader(cells) {
    // Most lines end here, which keeps the search of a long file quick.
    if (cells.length < 2 || !cells.some((cell) => /id/i.test(cell))) return false;

    const columns = cells.map(columnOf);
    return columns.includes('id') && (columns.includes('address') || columns.includes('name'));
}

function parseLines(text, delimiter) {
    // papaparse takes one kind of line end per file, and sees a cell as quoted only if no space comes first.
    const spacedQuotes = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+) *(?=${delimiter}|$)`, 'gm');
    const evenText = text.replace(/\r\n?/g, '\n').replace(spacedQuotes, '$1$2');
    return Papa.parse(evenText, { delimiter, newline: '\n' });
}

// A typed title such as `"Riverside" devices` opens a quoted cell that runs on through the header.
function withoutQuotesInTitle(text, delimiter) {
    const unquoted = (line) => line.replace(/"/g, '');
    const lines = text.split(/\r\n?|\n/);
    const headerIndex = lines.findIndex((line) => isHeader(unquoted(line).split(delimiter)));
    return lines.map((line, index) => (index < headerIndex ? unquoted(line) : line)).join('\n');
}

function toTable({ data: lines, errors }, headerIndex) {
    const columns = lines[headerIndex].map(columnOf);
    const body = lines.map((cells, index) => ({ row: index + 1, cells })).slice(headerIndex + 1);
    const cellOf = (cells, column) => unguardText(cleanName(cells[columns.indexOf(column)] ?? ''));

    const repeatedColumns = Object.keys(HEADINGS)
        .filter((column) => columns.indexOf(column) !== columns.lastIndexOf(column))
        .map((column) => ({
            row: headerIndex + 1,
            text: `There is more than one ${HEADINGS[column]} column`,
        }));
    // After one stray quotation mark, the rows that papaparse reports mean nothing.
    const strayQuote = errors
        .slice(0, 1)
        .map((error) => ({ row: error.row + 1, text: 'A quotation mark is missing or out of place' }));
    const overflows = body
        .filter(({ cells }) => cells.slice(columns.length).some((cell) => cell.trim() !== ''))
        .map(({ row }) => ({
            row,
            text: 'It has more cells than the header. Put quotation marks round a name with a comma or semicolon',
        }));

    return {
        rows: body.map(({ row, cells }) => ({
            row,
            id: cellOf(cells, 'id'),
            address: cellOf(cells, 'address'),
            name: cellOf(cells, 'name'),
        })),
        problems: [...repeatedColumns, ...strayQuote, ...overflows],
    };
}

// Finds the table in CSV text, or returns null if it has no header. `rows` holds the text of each
// { row, id, address, name } and `problems` holds { row, text }. Rows count from 1, as in a spreadsheet.
export function findTable(text) {
    // The header settles the delimiter. papaparse's own guess is misled by a title or by commas in names.
    for (const delimiter of DELIMITERS) {
        let parsed = parseLines(text, delimiter);
        if (parsed.errors.length > 0) parsed = parseLines(withoutQuotesInTitle(text, delimiter), delimiter);
        const headerIndex = parsed.data.findIndex(isHeader);
        if (headerIndex >= 0) return toTable(parsed, headerIndex);
    }
    return null;
}
