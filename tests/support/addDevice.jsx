// Holds labels and tags to the phone in screen tests. expo-camera's own JavaScript runs; its native side does not.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPermissionHook } from 'expo';
import * as camera from 'expo-camera';
import { deviceCode } from '../../dev/gateway/units';
import { SPARES } from './bonding';
import { eventually, launchHomeWith, tap } from './screens';

const PERMISSIONS = {
    notAsked: { status: 'undetermined', granted: false, canAskAgain: true },
    granted: { status: 'granted', granted: true, canAskAgain: true },
    denied: { status: 'denied', granted: false, canAskAgain: true },
    deniedForGood: { status: 'denied', granted: false, canAskAgain: false },
};

const permissionMethods = { getMethod: jest.fn(), requestMethod: jest.fn() };
const usePermission = createPermissionHook(permissionMethods);

// Both are keys of PERMISSIONS. `answer` is what the user says if asked.
export function setCameraPermission(current, answer = current) {
    permissionMethods.getMethod.mockResolvedValue(PERMISSIONS[current]);
    permissionMethods.requestMethod.mockResolvedValue(PERMISSIONS[answer]);
    jest.spyOn(camera, 'useCameraPermissions').mockImplementation(usePermission);
}

export async function openAddSheet(nodes = [], gatewayOptions) {
    setCameraPermission('granted');
    const world = await launchHomeWith(nodes, { spares: SPARES, ...gatewayOptions });
    await tap('Add device');
    return world;
}

export async function openScanner(nodes, gatewayOptions) {
    const world = await openAddSheet(nodes, gatewayOptions);
    await tap('Scan QR');
    return world;
}

export const findCamera = () => eventually(() => screen.getByTestId('camera'));

// Reports `text` as a camera does: once for each frame, with the label a little further on in each.
export async function scanText(text, { frames = 1, ...fields } = {}) {
    const { onBarcodeScanned } = (await findCamera()).props;
    await act(async () => {
        for (let x = 0; x < frames; x += 1) {
            onBarcodeScanned({
                nativeEvent: { type: 'qr', data: text, cornerPoints: [{ x, y: 0 }], ...fields },
            });
        }
    });
}

export const scan = (unit, options) => scanText(deviceCode(unit), options);

export async function cameraReports(event) {
    await fireEvent(await findCamera(), event, { nativeEvent: {} });
}

// `result` is { records } or { failure }.
export async function holdTag({ nfc }, result) {
    await eventually(() => expect(nfc.isReading()).toBe(true));
    await act(async () => nfc.present(result));
}

export function formValues() {
    return eventually(() => ({
        address: screen.getByLabelText('Address').props.value,
        name: screen.getByLabelText('Name').props.value,
    }));
}

export const bondRequests = (gateway) => gateway.requests.filter(({ cmd }) => cmd.includes('bond'));
