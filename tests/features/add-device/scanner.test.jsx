import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deviceCode } from '../../../dev/gateway/units';
import {
    cameraReports,
    findCamera,
    openAddSheet,
    openScanner,
    scan,
    scanText,
    setCameraPermission,
} from '../../support/addDevice';
import { SECOND_SPARE, SPARE } from '../../support/bonding';
import { eventually, see, tap, wait } from '../../support/screens';

const HALL = { address: 7, name: 'Hall' };

async function openScannerWith(...permission) {
    const world = await openAddSheet();
    setCameraPermission(...permission);
    await tap('Scan QR');
    return world;
}

async function holdInView(unit, seconds) {
    for (let second = 0; second < seconds; second += 1) {
        await scan(unit);
        await wait(1000);
    }
}

test('thirty frames of a wrong code give one message and one buzz', async () => {
    const { phone } = await openScanner();

    await scanText('hello', { frames: 30 });

    expect(screen.getAllByText('Unrecognised device code')).toHaveLength(1);
    expect(phone.haptics.played).toEqual(['error']);
});

test('a device code is still read after a wrong one', async () => {
    await openScanner();
    await scanText('hello');

    await scan(SPARE);

    expect(await see('0A1B2C3D')).toBeVisible();
});

test("Android's raw value is read rather than its display value", async () => {
    await openScanner();

    await scanText('null', { raw: deviceCode(SPARE) });

    expect(await see('0A1B2C3D')).toBeVisible();
});

test('after 8 s without a code, a hint offers the other ways', async () => {
    await openScanner();

    await wait(8000);

    expect(await see(/Try the torch or zoom, or use Read NFC or Enter code/)).toBeVisible();
});

test('the torch and zoom stay on for the next label', async () => {
    await openScanner();
    await tap('Torch off', { role: 'switch' });
    await tap('Zoom in');

    await scan(SPARE);
    await tap('Back');

    const { props } = await findCamera();
    expect(props.enableTorch).toBe(true);
    expect(props.zoom).toBeGreaterThan(0);
});

describe('the label that was just read', () => {
    beforeEach(async () => {
        await openScanner();
        await scan(SPARE);
        await tap('Back');
    });

    test('is not read again while it stays in view, however slowly the camera starts', async () => {
        await wait(4000);
        await cameraReports('cameraReady');
        await holdInView(SPARE, 5);

        expect(screen.queryByText('Confirm device')).toBeNull();
    });

    test('is read again once it has been out of view', async () => {
        await cameraReports('cameraReady');
        await wait(3000);

        await scan(SPARE);

        expect(await see('Confirm device')).toBeVisible();
    });

    test('does not hold up its neighbour', async () => {
        await scan(SPARE);
        await scan(SECOND_SPARE);

        expect(await see(SECOND_SPARE.hwId)).toBeVisible();
    });
});

test('the camera is off while the form is shown', async () => {
    await openScanner();

    await scan(SPARE);

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a device that is already here is named', async () => {
    const { gateway } = await openScanner([HALL]);

    await scan(gateway.nodeAt(7));

    expect(await see('Already added as Hall, address 7')).toBeVisible();
});

test('it stays named for as long as its label is in view', async () => {
    const { gateway } = await openScanner([HALL]);

    await holdInView(gateway.nodeAt(7), 10);

    expect(screen.getByText('Already added as Hall, address 7')).toBeVisible();
});

test('opening that device turns the camera off', async () => {
    const { gateway } = await openScanner([HALL]);
    await scan(gateway.nodeAt(7));

    await tap('Open device');

    await see(new RegExp(gateway.nodeAt(7).hwId));
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('the camera is asked for the first time that it is needed', async () => {
    await openScannerWith('notAsked', 'granted');

    expect(await findCamera()).toBeVisible();
});

test('after one refusal it can be asked for again', async () => {
    await openScannerWith('denied', 'granted');

    await tap('Allow camera');

    expect(await findCamera()).toBeVisible();
});

test('refused for good, it links to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openScannerWith('deniedForGood');

    await tap('Open settings');

    expect(openSettings).toHaveBeenCalled();
});

test.each(['Read NFC', 'Manual bonding'])('refused for good, it offers %s', async (name) => {
    await openScannerWith('deniedForGood');
    await see('Camera access is off');

    expect(await eventually(() => screen.getByRole('button', { name }))).toBeEnabled();
});

test('the camera starts on return from Settings once it is allowed', async () => {
    const { phone } = await openScannerWith('deniedForGood');
    await see('Camera access is off');

    setCameraPermission('granted');
    await act(async () => phone.appState.change('active'));

    expect(await findCamera()).toBeVisible();
});

test('a camera that will not start can be tried again', async () => {
    await openScanner();
    await cameraReports('mountError');
    await see('The camera did not start');

    await tap('Try again');

    expect(await findCamera()).toBeVisible();
});

test('the scanner is a whole screen, and not a modal above the sheet', async () => {
    await openScanner();
    await findCamera();

    const screens = screen.container.queryAll(({ props }) => 'stackPresentation' in props);

    expect(new Set(screens.map(({ props }) => props.stackPresentation))).toEqual(new Set(['push']));
});

test('a scanner that is chosen while the sheet is closing stays open', async () => {
    await openAddSheet();
    await fireEvent.press(await eventually(() => screen.getByRole('button', { name: 'Close' })));

    await fireEvent.press(screen.getByRole('button', { name: 'Scan QR' }));
    await wait(1000);

    expect(screen.getByTestId('camera')).toBeVisible();
});
