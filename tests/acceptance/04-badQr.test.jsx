import { openScanner, scanText } from '../support/addDevice';
import { see, wait } from '../support/screens';

test('a QR code of plain text is unrecognised, and nothing is sent', async () => {
    const { gateway } = await openScanner();

    await scanText('hello');
    await wait(1000);

    expect(await see('Unrecognised device code')).toBeVisible();
    expect(gateway.requests.filter(({ cmd }) => cmd !== 'status')).toEqual([]);
});
