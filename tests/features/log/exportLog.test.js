import { clearLog } from '../../../features/log/services/clearLog';
import { exportLog } from '../../../features/log/services/exportLog';
import { numberedEntries, storeLogEntries } from '../../support/history';
import { openNetworkWith } from '../../support/world';

async function logWith(entries) {
    const world = await openNetworkWith([]);
    await clearLog(world.network);
    await storeLogEntries(world.network, entries);
    return world;
}

// The file's lines below its title and headings, each as its columns.
async function exportedRows(entries, filter) {
    const { network, phone } = await logWith(entries);
    await exportLog(network, phone.files, filter);
    const lines = phone.files.shared[0].text.split(/[\n\r\v\f\u0085\u2028\u2029]/);
    return lines.slice(2, -1).map((line) => line.split('\t'));
}

const commandOf = (row) => row[4];

test('every entry of a long log is exported once, oldest first', async () => {
    const entries = numberedEntries(1200);

    const rows = await exportedRows(entries);

    expect(rows.map(commandOf)).toEqual(entries.map((entry) => entry.command));
});

test('a long log is handed over a page at a time', async () => {
    const { network } = await logWith(numberedEntries(1200));
    const lineCounts = [];

    await exportLog(network, {
        async share({ chunks }) {
            for await (const chunk of chunks) lineCounts.push(chunk.match(/\n/g).length);
        },
    });

    expect(Math.max(...lineCounts)).toBe(500);
});

test.each(['\n', '\r', '\t', '\f', '\u0085', '\u2028'])(
    '%j in a payload starts no line and no column',
    async (separator) => {
        const forged = `00${separator}forged`;

        const rows = await exportedRows([{ payloadHex: forged, json: forged }]);

        expect(rows.map((row) => row.length)).toEqual([9]);
    },
);

test('a filtered export has only the matching entries', async () => {
    const rows = await exportedRows([{ command: 'fine' }, { command: 'refused', status: 'error' }], {
        errorsOnly: true,
    });

    expect(rows.map(commandOf)).toEqual(['refused']);
});
