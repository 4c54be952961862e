import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { findCamera, openAddSheet, openScanner, scan } from '../support/addDevice';
import { SPARE } from '../support/bonding';
import { launchHomeWith, see, tap, type, wait } from '../support/screens';

const HALL = { address: 1, name: 'Hall' };

async function openUnbondSheet() {
    await launchHomeWith([HALL]);
    await tap(/Hall/);
    await tap('Unbond device');
    return see('Unbond this device?');
}

// Android gives the press to an open Modal, and only otherwise to the app.
async function pressBackButton() {
    const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
    if (modal) await fireEvent(modal, 'requestClose');
    else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await wait(500);
}

// The options that the native stack has for the screen of `route`.
function nativeScreen(route) {
    return screen.container.queryAll(({ props }) => props.screenId?.startsWith(`${route}:`))[0].props;
}

if (Platform.OS === 'android') {
    describe("Android's back button", () => {
        test('closes a sheet and stays on its screen', async () => {
            await openUnbondSheet();

            await pressBackButton();

            expect(screen.queryByText('Unbond this device?')).toBeNull();
            expect(screen.getByText('Unbond device')).toBeVisible();
        });

        test('closes the Add sheet', async () => {
            await openAddSheet([HALL]);
            await see('Scan QR');

            await pressBackButton();

            expect(screen.queryByText('Scan QR')).toBeNull();
            expect(screen.getByText('Hall')).toBeVisible();
        });

        test('leads from the scanner to Home', async () => {
            await openScanner([HALL]);
            await findCamera();

            await pressBackButton();

            expect(screen.getByText('Hall')).toBeVisible();
        });

        test('leads from Confirm device to the scanner', async () => {
            await openScanner();
            await scan(SPARE);

            await pressBackButton();

            expect(await findCamera()).toBeVisible();
        });

        test("asks before it drops a new device's name", async () => {
            await openScanner();
            await scan(SPARE);
            await type('Name', 'Loft');

            await pressBackButton();

            expect(screen.getByText('Discard the name?')).toBeOnTheScreen();
        });

        test("asks before it drops a form's changes", async () => {
            await launchHomeWith([HALL]);
            await tap('Network Settings');
            await type('TX power', '3');

            await pressBackButton();

            expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
        });
    });
}

if (Platform.OS === 'ios') {
    describe('on iOS', () => {
        test('a swipe can leave the network from Home', async () => {
            await launchHomeWith([HALL]);

            expect(nativeScreen('(network)').gestureEnabled).toBe(true);
        });

        test('neither stack takes a swipe while a device is being added', async () => {
            await openScanner();
            await findCamera();

            expect(nativeScreen('(network)').gestureEnabled).toBe(false);
            expect(nativeScreen('add-device/[start]').gestureEnabled).toBe(false);
        });

        test('a swipe cannot close a form that has changes', async () => {
            await launchHomeWith([HALL]);
            await tap('Network Settings');

            await type('TX power', '3');

            expect(nativeScreen('settings').preventNativeDismiss).toBe(true);
        });

        test("VoiceOver's escape gesture closes a sheet", async () => {
            await openUnbondSheet();
            const [sheet] = screen.container.queryAll((view) => Boolean(view.props.onAccessibilityEscape));

            await fireEvent(sheet, 'accessibilityEscape');
            await wait(500);

            expect(screen.queryByText('Unbond this device?')).toBeNull();
        });
    });
}
