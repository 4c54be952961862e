import { DeviceEventEmitter, Platform } from 'react-native';
// eslint-disable-next-line import/order -- the library looks for its native half as soon as it is imported
import { reader } from '../../support/nativeNfc';
import { textRecord } from '../../../dev/standIns/nfc';
import { nfc } from '../../../services/phone/nfc';
import { onTestEnd } from '../../support/cleanUp';
import { passTime, until, waitOut } from '../../support/time';

const records = [textRecord('hello')];

function startRead() {
    const abandon = new AbortController();
    return { result: nfc.readTag(abandon.signal), cancel: () => abandon.abort() };
}

async function readWhile(happening) {
    const { result, cancel } = startRead();
    await until(reader.isListening);
    happening(cancel);
    return waitOut(result);
}

beforeEach(() => {
    Object.assign(reader, { isSupported: true, isEnabled: true });
    onTestEnd(() => passTime(2000));
});

const ENDINGS = [
    ['a tag', () => reader.touch({ ndefMessage: records }), { records }],
    [
        'a tag with one empty record',
        () => reader.touch({ ndefMessage: [{ tnf: 0, type: [], payload: [] }] }),
        { failure: 'blank' },
    ],
    ['a tag that is not NDEF', () => reader.touch({}, 'unsupported tag api'), { failure: 'unreadable' }],
    ['a cancel', (cancel) => cancel(), { failure: 'cancelled' }],
    ['a minute without a tag', () => {}, { failure: 'timeout' }],
    ...Platform.select({
        android: [
            ['a blank tag', () => reader.touch({}), { failure: 'blank' }],
            [
                'a tag pulled away',
                () => reader.touch({}, 'android.nfc.TagLostException'),
                { failure: 'lost' },
            ],
        ],
        ios: [
            ['a blank tag', () => reader.touch({}, 'NFCError:403'), { failure: 'blank' }],
            ['a tag pulled away', () => reader.touch({}, 'NFCError:100'), { failure: 'lost' }],
            ["the sheet's Cancel", () => reader.endSession('NFCError:200'), { failure: 'cancelled' }],
            ["the sheet's timeout", () => reader.endSession('NFCError:201'), { failure: 'timeout' }],
            ['a busy system', () => reader.endSession('NFCError:203'), { failure: 'busy' }],
        ],
    }),
];

describe.each(ENDINGS)('a read that ends in %s', (_, happening, outcome) => {
    test('has its own outcome', async () => {
        expect(await readWhile(happening)).toEqual(outcome);
    });

    test('releases the reader', async () => {
        await readWhile(happening);
        await passTime(2000);

        expect(reader.isInUse()).toBe(false);
    });
});

test('a read that starts 100 ms after a cancel still hears a tag', async () => {
    await readWhile((cancel) => cancel());
    await passTime(100);

    const { result } = startRead();
    await passTime(3000);
    expect(reader.isListening()).toBe(true);
    reader.touch({ ndefMessage: records });

    expect(await waitOut(result)).toEqual({ records });
});

test('a cancel that overtakes its request still releases the reader', async () => {
    startRead().cancel();
    await passTime(3000);

    expect(reader.isInUse()).toBe(false);
});

test('reader mode is asked for, with all four kinds of tag', async () => {
    await readWhile((cancel) => cancel());

    expect(reader.options).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 15 });
});

test('NFC is missing on a phone without the hardware', async () => {
    reader.isSupported = false;

    expect(await waitOut(nfc.getState())).toBe('missing');
});

test('NFC can be off only on Android', async () => {
    reader.isEnabled = false;

    expect(await waitOut(nfc.getState())).toBe(Platform.select({ android: 'off', ios: 'on' }));
});

test('every listener hears of a change, which only Android reports', () => {
    const heard = [];
    const stops = ['first', 'second'].map((name) => nfc.onStateChange(() => heard.push(name)));

    DeviceEventEmitter.emit('NfcManagerStateChanged', { state: 'on' });
    stops.forEach((stop) => stop());

    expect(heard).toEqual(Platform.select({ android: ['first', 'second'], ios: [] }));
});
