import { act, screen } from '@testing-library/react-native';
import { deviceCode } from '../../../dev/gateway/units';
import { textRecord } from '../../../dev/standIns/nfc';
import { holdTag, openAddSheet } from '../../support/addDevice';
import { SECOND_SPARE, SPARE } from '../../support/bonding';
import { see, tap } from '../../support/screens';

const tagOf = (unit) => ({ records: [textRecord(deviceCode(unit))] });
const setNfc = (phone, state) => act(async () => phone.nfc.setState(state));

async function openReader(state = 'on') {
    const { phone } = await openAddSheet();
    await setNfc(phone, state);
    await tap('Read NFC');
    return phone;
}

test('a phone without NFC does not offer it', async () => {
    const { phone } = await openAddSheet();
    await see('Read NFC');

    await setNfc(phone, 'missing');

    expect(screen.queryByText('Read NFC')).toBeNull();
});

test('"Turn on NFC" opens its settings', async () => {
    const phone = await openReader('off');
    jest.spyOn(phone.nfc, 'openSettings').mockResolvedValue();

    await tap('Turn on NFC');

    expect(phone.nfc.openSettings).toHaveBeenCalled();
});

test('reading starts by itself when NFC comes on', async () => {
    const phone = await openReader('off');
    await see('NFC is off');

    await setNfc(phone, 'on');
    await holdTag(phone, tagOf(SPARE));

    expect(await see('0A1B2C3D')).toBeVisible();
});

test.each([
    ['This tag is blank', { failure: 'blank' }],
    ['The tag moved away', { failure: 'lost' }],
    ['No tag found', { failure: 'timeout' }],
    ['The NFC reader is busy', { failure: 'busy' }],
    ['Could not read the tag', { failure: 'unreadable' }],
    ['Unrecognised device code', { records: [textRecord('hello')] }],
])('after "%s", another tag can be read', async (message, result) => {
    const phone = await openReader();
    await holdTag(phone, result);
    await see(message);

    await tap('Read again');
    await holdTag(phone, tagOf(SPARE));

    expect(await see('0A1B2C3D')).toBeVisible();
});

test("cancelling the system's sheet is not an error", async () => {
    const phone = await openReader();

    await holdTag(phone, { failure: 'cancelled' });

    expect(await see('Ready when you are')).toBeVisible();
    expect(phone.haptics.played).toEqual([]);
});

test('a reader that times out does not buzz like a failed bond', async () => {
    const phone = await openReader();

    await holdTag(phone, { failure: 'timeout' });

    await see('No tag found');
    expect(phone.haptics.played).toEqual([]);
});

test('a read straight after Cancel works', async () => {
    const phone = await openReader();

    await tap('Cancel');
    await tap('Read NFC');
    await holdTag(phone, tagOf(SPARE));

    expect(await see('0A1B2C3D')).toBeVisible();
});

test.each(['Cancel', 'Close', 'Scan QR'])('%s releases the reader', async (button) => {
    const phone = await openReader();
    await see('Waiting for a tag');

    await tap(button);

    expect(phone.nfc.isReading()).toBe(false);
});

test('"Add another" reads on, past the tag that the phone is still held to', async () => {
    const phone = await openReader();
    await holdTag(phone, tagOf(SPARE));
    await tap('Bond');

    await tap('Add another');
    await holdTag(phone, tagOf(SPARE));
    await holdTag(phone, tagOf(SECOND_SPARE));

    expect(await see(SECOND_SPARE.hwId)).toBeVisible();
});
