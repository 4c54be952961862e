// Behaves as the native half of react-native-nfc-manager does, so that its JavaScript half can run.
import { NativeModules, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const CALL_MS = 5;

let isRegistered = false;
// From `requestTechnology` until it is cancelled. `callback` is set until it has been answered.
let session = null;

function answer(...result) {
    session.callback?.(...result);
    session.callback = null;
}

export const reader = {
    isSupported: true,
    isEnabled: true,
    options: null,
    isInUse: () => isRegistered || session !== null,
    isListening: () => Boolean(session?.callback) && (isRegistered || !isAndroid),

    // `readError` is what a second try to read the tag's message gives.
    touch(tag, readError) {
        Object.assign(session, { tag, readError });
        answer(null, 'Ndef');
    },

    // iOS closes its own sheet.
    endSession(error) {
        answer(error);
        session = null;
    },
};

const methods = {
    isSupported: (tech, callback) => callback(null, reader.isSupported),
    isEnabled: (callback) => callback(null, reader.isEnabled),
    start: (callback) => callback(reader.isSupported ? null : 'no nfc support'),
    hasTagEventRegistration: (callback) => callback(null, isRegistered),
    getTag: (readNdef, callback) => callback(null, session.tag),
    getNdefMessage: (callback) => callback(session.readError, session.tag),

    registerTagEvent(options, callback) {
        isRegistered = true;
        callback();
    },
    unregisterTagEvent(callback) {
        isRegistered = false;
        callback();
    },
    requestTechnology(techs, options, callback) {
        reader.options = options;
        if (session) callback('You can only issue one request at a time');
        else session = { callback };
    },
    cancelTechnologyRequest(callback) {
        const error = session || isAndroid ? null : 'Not even registered';
        if (session) reader.endSession(isAndroid ? 'cancelled' : 'NFCError:200');
        callback(error);
    },
};

NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
for (const [name, method] of Object.entries(methods)) {
    NativeModules.NfcManager[name] = (...values) => setTimeout(() => method(...values), CALL_MS);
}
