import { screen } from '@testing-library/react-native';
import { commandsSentTo, nodesAt } from '../../support/joining';
import { launchConnect, phoneThatFinds, submitEndpoint, typeEndpoint } from '../../support/joiningScreens';
import { launch, launchHomeWith, see, tap, type, wait } from '../../support/screens';
import { gatewayWith } from '../../support/world';

async function chooseForCreate(nodes) {
    const gateway = await gatewayWith(nodes);
    await launch();
    await tap('Create a network');
    await typeEndpoint(gateway);
    await tap('Continue');
    return gateway;
}

test('creating a network opens its empty Home', async () => {
    await chooseForCreate([]);

    await type('Network name', 'Greenhouse');
    await tap('Create new network');
    await see('No devices bonded');

    expect(screen.getByRole('heading', { name: 'Greenhouse' })).toBeVisible();
});

test.each([
    ['RF channel', '68', 'Enter a whole number from 0 to 67'],
    ['TX power', '8', 'Enter a whole number from 0 to 7'],
    ['Network name', 'x'.repeat(41), 'A name has at most 40 characters'],
])('a wrong %s is refused before anything is sent', async (label, text, reason) => {
    const gateway = await chooseForCreate([]);

    await type(label, text);
    await tap('Create new network');
    await see(reason);

    expect(commandsSentTo(gateway)).toEqual(['status']);
});

test('a refusal is shown in the sheet, with the choices kept', async () => {
    const gateway = await chooseForCreate([]);
    gateway.faults.set('network.set', 'refuse', { code: 'busy' });

    await type('RF channel', '11');
    await tap('Create new network');
    await see('The gateway is busy');

    expect(screen.getByLabelText('RF channel')).toHaveDisplayValue('11');
});

test('a gateway that goes quiet during the clear is said to be waited for', async () => {
    const gateway = await chooseForCreate([]);
    await see('This gateway is empty');
    gateway.faults.set('*', 'drop', { after: 1 });

    await tap('Create new network');

    expect(await see('No reply yet')).toBeOnTheScreen();
});

test('a name typed in the sheet is not lost without a question', async () => {
    const gateway = await gatewayWith([]);
    await launch(phoneThatFinds(gateway));
    await tap('Create a network');
    await tap('Find gateways');
    await tap(/Empty, ready/);
    await type('Network name', 'Greenhouse');
    await tap('Close');
    await wait(1000);

    await tap('Back');

    expect(await see('Discard what you typed?')).toBeOnTheScreen();
});

test('Create names the saved network whose place it would take', async () => {
    const { gateway } = await launchHomeWith([]);
    await tap('Networks');
    await tap('Create');

    await typeEndpoint(gateway);
    await tap('Continue');

    expect(await see(/already saved as Riverside Office/)).toBeOnTheScreen();
});

test('Create on a gateway with devices says how many, and offers to join', async () => {
    await chooseForCreate(nodesAt(1, 2, 3));
    await see('This gateway has 3 devices');

    await tap('Join this network');

    expect(await see('3 online')).toBeVisible();
});

test('a gateway that has been taken into use since the offer can be joined from the same sheet', async () => {
    const gateway = await chooseForCreate([]);
    await see('This gateway is empty');
    gateway.addUnit({ address: 1 });

    await tap('Create new network');
    await tap('Join this network');

    expect(await see('1 online')).toBeVisible();
});

test.each([
    ['Create new network', 1],
    ['Join as it is', 0],
])('Connect on an empty gateway offers "%s"', async (choice, clears) => {
    const gateway = await gatewayWith([]);
    await launchConnect();
    await submitEndpoint(gateway);

    await tap(choice);
    await see('No devices bonded');

    expect(gateway.requestsFor('network.clear')).toHaveLength(clears);
});
