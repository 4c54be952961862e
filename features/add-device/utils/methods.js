// The ways to add a device, by a bond's `source`. `done` is said of the code, and `again` starts another try.
export const METHODS = {
    qr: {
        label: 'Scan QR',
        help: "Use the code on the device's label",
        icon: 'qrcode-scan',
        done: 'Scanned',
        again: 'Scan again',
    },
    nfc: {
        label: 'Read NFC',
        help: 'Hold your phone against its tag',
        icon: 'contactless-payment',
        done: 'Read',
        again: 'Read again',
    },
    manual: {
        label: 'Manual bonding',
        help: 'Press its button, then tap Bond',
        icon: 'gesture-tap',
        again: 'Try again',
    },
    code: {
        label: 'Enter code',
        help: 'For a label that will not scan',
        icon: 'keyboard-outline',
        done: 'Entered',
        again: 'Enter code again',
    },
};
