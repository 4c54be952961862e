import { screen } from '@testing-library/react-native';
import { launchHomeWith, see, tap, type, wait } from '../../support/screens';

async function typeNameForHall(name) {
    const world = await launchHomeWith([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Küche' },
    ]);
    await tap(/Hall/);
    await tap('Rename');
    await type('Name', name);
    return world;
}

async function saveAndReturn() {
    await tap('Save');
    await see('Last seen');
}

test.each([
    ['  Front   door ', 'Front door'],
    ['HALL', 'HALL'],
])('"%s" is saved as "%s"', async (typed, saved) => {
    await typeNameForHall(typed);

    await saveAndReturn();

    expect(screen.getByRole('heading', { name: saved })).toBeOnTheScreen();
});

test('renaming sends nothing to the gateway', async () => {
    const { gateway } = await typeNameForHall('Porch');

    await saveAndReturn();

    expect(gateway.requests.filter((request) => request.cmd !== 'status')).toEqual([]);
});

test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'A name has at most 40 characters'],
    ['KÜCHE', 'Küche is already the name of address 2'],
])('"%s" is refused with "%s"', async (typed, problem) => {
    const { network } = await typeNameForHall(typed);

    await tap('Save');

    expect(await see(problem)).toBeOnTheScreen();
    expect(network.deviceAt(1).name).toBe('Hall');
});

test('a name is freed by removing the unbonded device that has it', async () => {
    const { gateway, network } = await typeNameForHall('Küche');
    gateway.removeNode(2);

    await tap('Remove that device');
    await tap('Remove from this phone');
    await saveAndReturn();

    expect(network.store.getState().devices).toMatchObject([{ address: 1, name: 'Küche' }]);
});

test('a name cannot be saved once the gateway has gone offline', async () => {
    const { gateway } = await typeNameForHall('Porch');

    gateway.stop();
    await wait(500);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('going back asks before a typed name is lost', async () => {
    await typeNameForHall('Porch');

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porch');
});

test('discarding leaves the old name', async () => {
    await typeNameForHall('Porch');

    await tap('Back');
    await tap('Discard');

    await see('Last seen');
    expect(screen.getByRole('heading', { name: 'Hall' })).toBeOnTheScreen();
});
