// Importing the library throws wherever its native module is missing, so only index.js loads this file.
import PQueue from 'p-queue';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { pause } from '../../utils/pause';

// Android would wait for ever.
const TIMEOUT_MS = 60_000;
const CANCEL_AGAIN_MS = 100;
const MOST_CANCELS = 20;

const REQUEST_OPTIONS = {
    alertMessage: "Hold the top of your iPhone to the device's tag.",
    // Without reader mode, Android sends the app to the background and back at each tag.
    isReaderModeEnabled: true,
    readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_B |
        NfcAdapter.FLAG_READER_NFC_F |
        NfcAdapter.FLAG_READER_NFC_V,
};

// A read that began before the last one was released would be refused on iOS, and never end on Android.
const reads = new PQueue({ concurrency: 1 });

// The library keeps only one listener for each event.
const stateListeners = new Set();
NfcManager.setEventListener(NfcEvents.StateChanged, () => stateListeners.forEach((listener) => listener()));

// The library's errors have no name, and on Android only the text of Java's exception.
function failureOf(error) {
    if (error instanceof NfcError.UserCancel) return 'cancelled';
    if (error instanceof NfcError.Timeout) return 'timeout';
    if (error instanceof NfcError.SystemBusy) return 'busy';
    if (error instanceof NfcError.ZeroLengthMessage) return 'blank';
    if (error instanceof NfcError.TagConnectionLost || error instanceof NfcError.TagNotConnected) {
        return 'lost';
    }
    return /TagLost/.test(error.message) ? 'lost' : 'unreadable';
}

async function readRecords(request) {
    try {
        await request;
        // `getTag` does not say why it has no message. Asking again tells a blank tag from one that has gone.
        const tag = await NfcManager.getTag();
        const records =
            tag?.ndefMessage ?? (await NfcManager.ndefHandler.getNdefMessage())?.ndefMessage ?? [];
        return records.some(({ payload }) => payload.length > 0) ? { records } : { failure: 'blank' };
    } catch (error) {
        return { failure: failureOf(error) };
    }
}

// On Android a cancel can overtake the request that it is meant for, so it is repeated until that has ended.
async function release(request) {
    let hasEnded = false;
    Promise.allSettled([request]).then(() => (hasEnded = true));
    for (let cancels = 0; cancels < MOST_CANCELS; cancels += 1) {
        const isLast = hasEnded;
        await NfcManager.cancelTechnologyRequest();
        if (isLast) return;
        await pause(CANCEL_AGAIN_MS);
    }
}

async function readOnce(signal, report) {
    if (signal.aborted) return report({ failure: 'cancelled' });

    let timer;
    const givenUp = new Promise((resolve) => {
        timer = setTimeout(() => resolve({ failure: 'timeout' }), TIMEOUT_MS);
        signal.addEventListener('abort', () => resolve({ failure: 'cancelled' }));
    });
    const request = NfcManager.requestTechnology(NfcTech.Ndef, REQUEST_OPTIONS);
    // Reported first, because Android takes a second to let go.
    report(await Promise.race([readRecords(request), givenUp]));
    clearTimeout(timer);
    return release(request);
}

export const nfc = {
    // Resolves with 'missing', 'off' or 'on'. On Android it rejects until the app has an activity.
    async getState() {
        if (!(await NfcManager.isSupported())) return 'missing';
        await NfcManager.start();
        return (await NfcManager.isEnabled()) ? 'on' : 'off';
    },

    onStateChange(listener) {
        stateListeners.add(listener);
        return () => stateListeners.delete(listener);
    },

    // Android only: an iPhone's NFC is never off.
    openSettings: () => NfcManager.goToNfcSetting(),

    // Resolves with the tag's NDEF { records }, or with a { failure }: blank, lost, unreadable, busy, timeout
    // or cancelled. Aborting `signal` cancels the read.
    readTag: (signal) => new Promise((resolve) => reads.add(() => readOnce(signal, resolve))),
};
