import { format } from 'date-fns/format';
import Papa from 'papaparse';
import { byAddress } from '../../utils/devices';
import { listDevices } from '../database/devices';
import { findNetwork } from '../database/networks';
import { guardText } from './textCells';

export function writeDeviceList(devices) {
    // Without the 0x, a spreadsheet takes IDs such as 00123456 and 1234E567 for numbers.
    const rows = [...devices]
        .sort(byAddress)
        .map(({ hwId, address, name }) => [`0x${hwId}`, address, guardText(name)]);
    // Some spreadsheets split cells at semicolons as well as at commas.
    const quotes = (cell) => String(cell).includes(';');
    // Excel reads accents correctly only after a byte-order mark.
    return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([['ID', 'Address', 'Name'], ...rows], { quotes })}\r\n`;
}

// Letters and digits stay, accented ones too. Punctuation could mean something in a path or a URI.
function fileNameFor(networkName) {
    const words = networkName.match(/[\w\u00c0-\uffff]+/g) ?? [];
    return `${[...words, 'devices', format(Date.now(), 'yyyy-MM-dd')].join('-')}.csv`;
}

// Opens the share sheet with a saved network's list. The network need not be open or connected.
export async function exportDeviceList({ database, adapters }, networkId) {
    const { record, devices } = await database.read(async (sql) => ({
        record: await findNetwork(sql, networkId),
        devices: await listDevices(sql, networkId),
    }));
    await adapters.files.share({
        name: fileNameFor(record.name),
        mimeType: 'text/csv',
        chunks: [writeDeviceList(devices)],
    });
}
