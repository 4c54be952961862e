import { pickedFile } from '../../../dev/standIns/files';
import { MAX_FILE_BYTES, readDeviceList } from '../../../features/device-list/services/readDeviceList';

const CLEAN = 'ID,Address,Name\n0x00123456,1,"Hall, east"\n0x1234E567,2,Küche\n';
const HALL = { hwId: '00123456', address: 1, name: 'Hall, east' };
const KITCHEN = { hwId: '1234E567', address: 2, name: 'Küche' };

const read = (contents) => readDeviceList(pickedFile(contents));
const entriesOf = async (contents) => (await read(contents)).entries;

test.each([
    ['commas', CLEAN],
    ['semicolons', 'ID;Address;Name\n0x00123456;1;Hall, east\n0x1234E567;2;Küche'],
    ['tabs', 'ID\tAddress\tName\n0x00123456\t1\tHall, east\n0x1234E567\t2\tKüche'],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['empty rows', `\n${CLEAN.replaceAll('\n', '\n\n , ,\n')}`],
    ['a title above the header', `Riverside, by ID; name, address\n\n${CLEAN}`],
    ['a title that starts with a quotation', `"Riverside" devices\n${CLEAN}`],
    ['a title whose quotation never ends', `"Riverside devices\r\n${CLEAN}`],
    [
        'such a title above quoted headings',
        '"Riverside" devices\n"Name","ID","Address"\n"Hall, east",0x00123456,1\nKüche,0x1234E567,2',
    ],
    ['columns in another order', 'Name,ID,Address\n"Hall, east",0x00123456,1\nKüche,0x1234E567,2'],
    ['headings in another case', CLEAN.replace('ID,Address,Name', 'id,ADDRESS,name')],
    ['longer headings', CLEAN.replace('ID,Address,Name', 'Device ID,Address,device_name')],
    ['extra columns', 'Floor,ID,Address,Name,\n3,0x00123456,1,"Hall, east",x\n4,0x1234E567,2,Küche,'],
    [
        'spaces around cells',
        ' ID , Address , Name \n 0x00123456 , 1 , "Hall, east" \n0x1234E567,\u00a02, Küche ',
    ],
    ['IDs without 0x', CLEAN.replaceAll('0x', '')],
    ['IDs in another case', CLEAN.replace('0x1234E567', '0X1234e567')],
    ['an ID marked as text', CLEAN.replace('0x00123456', "'00123456")],
    ['addresses in a number format', CLEAN.replace(',1,', ',1.00,').replace(',2,', ',002,')],
])('a file with %s gives the same devices', async (_, contents) => {
    expect(await entriesOf(contents)).toMatchObject([HALL, KITCHEN]);
});

test.each([
    ['no Address column', 'ID,Name\n1234E567,Küche', { address: null }],
    ['no Name column', 'ID,Address\n1234E567,2', { name: null }],
    ['empty cells', 'ID,Address,Name\n1234E567, ,', { address: null, name: null }],
    ['a short row', 'ID,Address,Name\n1234E567,2', { name: null }],
])('a file with %s leaves those values out', async (_, contents, missing) => {
    expect(await entriesOf(contents)).toMatchObject([{ ...KITCHEN, ...missing }]);
});

test.each([
    ["'=1+1", '=1+1'],
    ['-1 Basement', '-1 Basement'],
    ["'t Hoekje", "'t Hoekje"],
    ['Rack 19"', 'Rack 19"'],
])('the cell %s is the name %s', async (cell, name) => {
    expect(await entriesOf(`ID,Name\n1234E567,${cell}`)).toMatchObject([{ name }]);
});

test.each([
    ['1234e567,3,Loft', 'The ID 1234E567 is also in row 3'],
    ['0x0000000A,3,KÜCHE', 'The name “KÜCHE” is also in row 3'],
    ['0x0000000A,1,Loft', 'Address 1 is also in row 2'],
    ['123456,3,Loft', 'The ID “123456” seems to have been turned into a number'],
    ['1.23E+45,3,Loft', 'The ID “1.23E+45” seems to have been turned into a number'],
    ['0x0000000G,3,Loft', '“0x0000000G” is not an ID'],
    ['0x0000000A,240,Loft', '“240” cannot be an address. Choose an address from 1 to 239'],
    ['0x0000000A,0,Loft', 'Address 0 is the coordinator'],
    ['0x0000000A,3.5,Loft', 'An address is a whole number'],
    ['0x0000000A,3.000,Loft', 'An address is a whole number'],
    [`0x0000000A,3,${'x'.repeat(41)}`, 'A name has at most 40 characters'],
    ['0x0000000A,3,Loft, west', 'more cells than the header'],
    ['0x0000000A,3,"Loft\n0x0000000B,4,Roof', 'A quotation mark is missing'],
])('the row %j is refused with its number and cause', async (line, cause) => {
    expect(await read(CLEAN + line)).toMatchObject({
        entries: [],
        problems: [{ row: 4, text: expect.stringContaining(cause) }],
    });
});

test('rows are numbered as a spreadsheet shows them', async () => {
    const { problems } = await read('Title\n\nID,Name,Notes\n00123456,Hall,"two\nlines"\n\nnonsense,Loft');

    expect(problems).toMatchObject([{ row: 6 }]);
});

test('a title with quotation marks counts as a row', async () => {
    const { problems } = await read('"Riverside" devices\nID,Name\nnonsense,Loft');

    expect(problems).toMatchObject([{ row: 3 }]);
});

test('every problem is reported at once, in row order', async () => {
    const { problems } = await read(`${CLEAN}0x0000000A,1,Loft\nnonsense,9,Roof`);

    expect(problems).toMatchObject([{ row: 4 }, { row: 5 }]);
});

test('two Name columns are refused rather than guessed between', async () => {
    const { problems } = await read('ID,Name,name\n00123456,Hall,Lobby');

    expect(problems).toEqual([{ row: 1, text: 'There is more than one Name column' }]);
});

test.each([
    ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['UTF-16 without a mark or accents', Buffer.from('ID,Name\n00123456,Hall', 'utf16le')],
    ['a workbook', Buffer.from('PK\x03\x04\x14\x00\x06\x00')],
])('a file saved as %s is told to be saved as CSV UTF-8', async (_, bytes) => {
    expect((await read(bytes)).refusal.text).toContain('CSV UTF-8');
});

test.each([
    ['', 'No header row found'],
    ['0x00123456,1,Hall', 'No header row found'],
    ['Address,Name\n1,Hall', 'No header row found'],
    ['ID,Address,Name\n,,', 'This list is empty'],
])('the file %j is refused: %s', async (contents, title) => {
    expect((await read(contents)).refusal.title).toBe(title);
});

test('a file over 1 MB is refused without being read', async () => {
    const readBytes = jest.fn();

    const { refusal } = await readDeviceList({ size: MAX_FILE_BYTES + 1, readBytes });

    expect(refusal.title).toBe('This file is over 1 MB');
    expect(readBytes).not.toHaveBeenCalled();
});

test('a file over 1 MB is refused when the picker did not know its size', async () => {
    const file = { ...pickedFile(CLEAN.padEnd(MAX_FILE_BYTES + 1)), size: 0 };

    expect((await readDeviceList(file)).refusal.title).toBe('This file is over 1 MB');
});
