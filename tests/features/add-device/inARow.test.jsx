import { act, screen } from '@testing-library/react-native';
import { bondRequests, findCamera, formValues, openScanner, scan } from '../../support/addDevice';
import { SECOND_SPARE, SPARE, THIRD_SPARE } from '../../support/bonding';
import { see, tap, type } from '../../support/screens';

async function startDesk09() {
    const world = await openScanner();
    world.gateway.faults.set('bond.smart', 'slow', { delayMs: 12_000, times: 1 });
    await scan(SPARE);
    await type('Address', '20');
    await type('Name', 'Desk 09');
    await tap('Bond');
    return world;
}

// Desk 09 is bonding, Desk 10 is waiting, and the scanner is open.
async function queueTwoDesks() {
    const world = await startDesk09();
    await tap('Scan next');
    await scan(SECOND_SPARE);
    await tap('Bond');
    return world;
}

test('"Add another" counts the address and the name on', async () => {
    await startDesk09();

    await tap('Add another');
    await scan(SECOND_SPARE);

    expect(await formValues()).toEqual({ address: '21', name: 'Desk 10' });
});

test('after "Scan next", Bond goes straight back to the scanner and its strip', async () => {
    await queueTwoDesks();

    expect(await findCamera()).toBeVisible();
    expect(screen.getByRole('button', { name: '1 waiting, 1 bonding' })).toBeVisible();
});

test.each([
    ['Address', '21', 'Address 21 is used by Desk 10'],
    ['Name', 'desk 10', 'Desk 10 is already the name of address 21'],
])("a waiting device's %s cannot be given to another", async (field, text, problem) => {
    await queueTwoDesks();
    await scan(THIRD_SPARE);

    await type(field, text);

    expect(await see(problem)).toBeVisible();
});

test('a label that is already in the queue says so', async () => {
    await queueTwoDesks();

    await scan(SPARE);

    expect(await see('Already being added as Desk 09, address 20')).toBeVisible();
});

test('a waiting device can be taken out', async () => {
    const { gateway } = await queueTwoDesks();

    await tap('1 waiting, 1 bonding');
    await tap('Take out Desk 10');

    await see('1 device added');
    expect(bondRequests(gateway)).toHaveLength(1);
});

test('a failure and a success buzz differently', async () => {
    const { gateway, phone } = await queueTwoDesks();
    gateway.mesh.unitWithId(SPARE.hwId).dead = true;

    await see('1 done');

    expect(phone.haptics.played.slice(-2)).toEqual(['error', 'success']);
});

test('after a dropped link, the summary offers the waiting label again with its name and address', async () => {
    const { gateway } = await queueTwoDesks();
    await act(async () => gateway.dropLinks());
    await see('1 done');

    await tap('Close');
    await see('Scan these again');
    await tap('Scan again: Desk 10');
    await scan(SECOND_SPARE);

    expect(await formValues()).toEqual({ address: '21', name: 'Desk 10' });
});

test('a manual bond waits until the queue is empty', async () => {
    await queueTwoDesks();

    await tap('Manual bonding');

    await see('Wait for the other bonds to finish.');
    expect(screen.getByRole('button', { name: 'Bond' })).toBeDisabled();
});

test('going back from a look at the queue returns to the scanner', async () => {
    await queueTwoDesks();
    await tap('1 waiting, 1 bonding');

    await tap('Back');

    expect(await findCamera()).toBeVisible();
});

test('manual bonding has a way back to the scanner', async () => {
    await queueTwoDesks();
    await tap('Manual bonding');

    await tap('Scan QR');

    expect(await findCamera()).toBeVisible();
});
