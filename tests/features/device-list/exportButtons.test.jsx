import { act } from '@testing-library/react-native';
import { askToDelete } from '../../support/joiningScreens';
import { eventually, launchHomeWith, see, tap } from '../../support/screens';

const HALL = { hwId: '0000000A', address: 1, name: 'Hall' };
const THE_LIST = [{ text: expect.stringContaining('0x0000000A,1,Hall') }];

async function openDeleteSheet() {
    await tap('Networks');
    await askToDelete('Riverside Office');
}

async function openClearSheet() {
    await tap('Network Settings');
    await tap('Clear network');
}

test('the Addresses screen exports the list while the gateway is offline', async () => {
    const { gateway, phone } = await launchHomeWith([HALL]);
    await act(() => gateway.stop());
    await see(/^Values as of/);
    await tap('Addresses');

    await tap('Export device list');

    await eventually(() => expect(phone.files.shared).toMatchObject(THE_LIST));
});

test.each([
    ['deleting', openDeleteSheet],
    ['clearing', openClearSheet],
])('the confirmation for %s a network exports the list', async (_, openSheet) => {
    const { phone } = await launchHomeWith([HALL]);
    await openSheet();

    await tap('Export device list');

    await eventually(() => expect(phone.files.shared).toMatchObject(THE_LIST));
});

test('a failed export on the Addresses screen is reported', async () => {
    const { phone } = await launchHomeWith([HALL]);
    jest.spyOn(phone.files, 'share').mockRejectedValue(new Error('disk full'));
    await tap('Addresses');

    await tap('Export device list');

    expect(await see('The list was not exported')).toBeOnTheScreen();
});

test('a failed export in a sheet is shown there, as the sheet would cover a toast', async () => {
    const { app, phone } = await launchHomeWith([HALL]);
    jest.spyOn(phone.files, 'share').mockRejectedValue(new Error('disk full'));
    await openDeleteSheet();

    await tap('Export device list');

    await see('The list was not exported');
    expect(app.toasts.store.getState().toast).toBeNull();
});
