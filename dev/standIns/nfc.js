import { Buffer } from 'buffer';
import { createListeners } from './listeners.js';

const bytesOf = (text, encoding) => [...Buffer.from(text, encoding)];
const wellKnownRecord = (type, payload) => ({ tnf: 1, type: bytesOf(type), id: [], payload });

const TEXT_ENCODINGS = {
    utf8: { flag: 0, encode: (text) => bytesOf(text) },
    utf16le: { flag: 0x80, encode: (text) => bytesOf(`\ufeff${text}`, 'utf16le') },
    utf16be: { flag: 0x80, encode: (text) => [...Buffer.from(text, 'utf16le').swap16()] },
};

// NDEF records as a phone hands them over.
export function textRecord(text, { encoding = 'utf8', language = 'en' } = {}) {
    const { flag, encode } = TEXT_ENCODINGS[encoding];
    return wellKnownRecord('T', [flag | language.length, ...bytesOf(language), ...encode(text)]);
}

export const urlRecord = (url) => wellKnownRecord('U', [0, ...bytesOf(url)]);

export function createNfc() {
    const stateListeners = createListeners();
    const readingListeners = createListeners();
    let state = 'on';
    let finishRead = null;

    function setRead(finish) {
        finishRead = finish;
        readingListeners.notify();
    }

    function present(result) {
        finishRead?.(result);
        setRead(null);
    }

    // 'missing', 'off' or 'on'
    function setState(next) {
        state = next;
        stateListeners.notify();
    }

    return {
        getState: async () => state,
        onStateChange: stateListeners.add,
        openSettings: async () => setState('on'),
        readTag: (signal) =>
            new Promise((resolve) => {
                setRead(resolve);
                signal.addEventListener(
                    'abort',
                    () => finishRead === resolve && present({ failure: 'cancelled' }),
                );
            }),

        isReading: () => finishRead !== null,
        onReadingChange: readingListeners.add,
        // Ends the read that is waiting, with { records } or a { failure }.
        present,
        setState,
    };
}
