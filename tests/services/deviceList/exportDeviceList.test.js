import { exportDeviceList, writeDeviceList } from '../../../services/deviceList/exportDeviceList';
import { openNetworkWith } from '../../support/world';

const HALL = { hwId: '00123456', address: 1, name: 'Hall' };
const rowsFor = (devices) => writeDeviceList(devices).split('\r\n').slice(1, -1);

test('the file starts with a byte-order mark and the header', () => {
    expect(writeDeviceList([HALL])).toBe('\ufeffID,Address,Name\r\n0x00123456,1,Hall\r\n');
});

test('rows are in address order, with devices that are no longer bonded last', () => {
    const devices = [
        { hwId: '0000000A', address: null, name: 'Loft' },
        { hwId: '1234E567', address: 10, name: 'Küche' },
        HALL,
    ];

    expect(rowsFor(devices)).toEqual(['0x00123456,1,Hall', '0x1234E567,10,Küche', '0x0000000A,,Loft']);
});

test.each(['=1+1', '-1 Basement', '+2', '@home', '007', '1.10', '2-01', 'May 2', 'TRUE', '(1)'])(
    'the name %s is marked as text for a spreadsheet',
    (name) => {
        expect(rowsFor([{ ...HALL, name }])).toEqual([`0x00123456,1,'${name}`]);
    },
);

test.each(['Room 1.10', 'Deck 3', 'Marketing 2'])('the name %s is written as it is', (name) => {
    expect(rowsFor([{ ...HALL, name }])).toEqual([`0x00123456,1,${name}`]);
});

test('a semicolon in a name cannot start a cell', () => {
    expect(rowsFor([{ ...HALL, name: 'Hall;=1+1' }])).toEqual(['0x00123456,1,"Hall;=1+1"']);
});

test('a network that is not open is exported from what is stored', async () => {
    const { app, phone, network } = await openNetworkWith([HALL]);
    await app.closeNetwork();

    await exportDeviceList(app, network.id);

    expect(phone.files.shared).toMatchObject([{ mimeType: 'text/csv', text: writeDeviceList([HALL]) }]);
});

test("the file is named after the network, without the name's punctuation", async () => {
    const { app, phone, network } = await openNetworkWith([HALL]);
    await network.saveRecord({ name: '../Büro 2/3: 100% #1?' });

    await exportDeviceList(app, network.id);

    expect(phone.files.shared[0].name).toMatch(/^Büro-2-3-100-1-devices-\d{4}-\d\d-\d\d\.csv$/);
});
