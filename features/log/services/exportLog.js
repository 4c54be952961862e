import { format } from 'date-fns/format';
import { listLogEntriesAfter } from '../../../services/database/logEntries';
import { formatTimestamp } from '../../../utils/times';
import { NO_FILTER } from '../utils/filter';

const ENTRIES_PER_CHUNK = 500;
const HEADINGS = ['Time', 'Direction', 'Address', 'Device ID', 'Command', 'Result', 'Length', 'Hex', 'JSON'];

// Control characters, line separators, and the marks that reverse the direction of text.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g;
const spellOut = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

// A gateway's text must not be able to start a line or a column of its own.
function toLine(fields) {
    return `${fields.map((field) => String(field ?? '').replace(UNSAFE_CHARACTERS, spellOut)).join('\t')}\n`;
}

function entryLine({ at, direction, address, hwId, command, status, length, payloadHex, json }) {
    return toLine([formatTimestamp(at), direction, address, hwId, command, status, length, payloadHex, json]);
}

function titleLine(network, { hwId, direction, errorsOnly }) {
    const parts = [
        `Hopwise log of ${network.store.getState().record.name}`,
        hwId && `device ${hwId} only`,
        direction && `${direction} only`,
        errorsOnly && 'errors only',
    ];
    return toLine([parts.filter(Boolean).join(', ')]);
}

async function* logText(network, filter) {
    const entriesAfter = (afterId) =>
        network.database.read((sql) =>
            listLogEntriesAfter(sql, network.id, { filter, afterId, limit: ENTRIES_PER_CHUNK }),
        );

    yield titleLine(network, filter) + toLine(HEADINGS);
    let entries = await entriesAfter(0);
    while (entries.length > 0) {
        yield entries.map(entryLine).join('');
        entries = await entriesAfter(entries.at(-1).id);
    }
}

// Offers the entries that match `filter` to the share sheet, oldest first, with tabs between the columns.
export async function exportLog(network, files, filter = NO_FILTER) {
    await network.saveLog();
    await files.share({
        name: `hopwise-log-${format(Date.now(), 'yyyy-MM-dd-HHmm')}.txt`,
        mimeType: 'text/plain',
        chunks: logText(network, filter),
    });
}
