import { act, screen } from '@testing-library/react-native';
import { insertNetwork } from '../../../services/database/networks';
import { nodesAt, savedNetworks } from '../../support/joining';
import { askToDelete } from '../../support/joiningScreens';
import { launch, launchHomeWith, see, tap, type, wait } from '../../support/screens';
import { gatewayWith, newPhone, saveNetwork, startAppOn } from '../../support/world';

async function launchListWith(nodes) {
    const world = await launchHomeWith(nodes);
    await tap('Networks');
    await see('Connected now');
    return world;
}

async function launchWith200Networks() {
    const phone = newPhone();
    const app = await startAppOn(phone);
    await app.database.write(async (sql) => {
        for (let site = 1; site <= 200; site += 1) {
            const identity = { gatewayId: `gateway ${site}`, name: `Küche ${site}`, host: `127.0.1.${site}` };
            await insertNetwork(sql, { ...identity, port: 1438, rfChannel: 52, txPower: 7 });
        }
    });
    await app.stop();
    await launch(phone);
    await see('Networks');
}

describe('the list', () => {
    test("shows a network's name, gateway and device count", async () => {
        const { gateway } = await launchListWith(nodesAt(1, 2));

        const facts = new RegExp(`Riverside Office.*127.0.0.1:${gateway.port}.*2 devices`);
        expect(screen.getByRole('button', { name: facts })).toBeVisible();
    });

    test('shows when a network was last connected, once it no longer is', async () => {
        const { gateway } = await launchListWith([]);

        await act(() => gateway.stop());

        expect(await see('Last connected just now')).toBeVisible();
    });

    test("opens the network that is tapped, with none of the last one's devices", async () => {
        const { app } = await launchHomeWith([{ address: 1, name: 'Hall' }]);
        await saveNetwork(app, await gatewayWith([{ address: 1, hwId: '0B000001' }]), 'Maple Street');
        await tap('Networks');

        await tap(/Maple Street.*devices/);
        await see('Device 0B000001');

        expect(screen.queryByText('Hall', { includeHiddenElements: true })).toBeNull();
    });

    test('draws only a few of 200 networks', async () => {
        await launchWith200Networks();

        expect(screen.getAllByText(/^Küche/).length).toBeLessThan(30);
    });

    test.each([' KÜCHE 177 ', '.1.177:'])('is searched for %j', async (text) => {
        await launchWith200Networks();

        await type('Search name or host', text);
        await see('Küche 177');

        expect(screen.getAllByText(/^Küche/)).toHaveLength(1);
    });

    test('keeps a network whose deletion is cancelled', async () => {
        const { app } = await launchListWith([]);

        await askToDelete('Riverside Office');
        await tap('Cancel');
        await wait(500);

        expect(await savedNetworks(app)).toHaveLength(1);
    });
});

describe('editing', () => {
    test('shows the change in the list, with the gateway off too', async () => {
        const { gateway } = await launchListWith([]);
        await act(() => gateway.stop());

        await tap('Edit Riverside Office');
        await type('Name (optional)', 'Annexe');
        await type('Gateway host', '127.0.0.3');
        await tap('Save');

        expect(await see('Annexe')).toBeVisible();
        expect(screen.getByText(`127.0.0.3:${gateway.port}`)).toBeVisible();
    });

    test('keeps the typed text if the user decides not to leave', async () => {
        await launchListWith([]);
        await tap('Edit Riverside Office');
        await type('Name (optional)', 'Annexe');

        await tap('Back');
        await tap('Keep editing');

        expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Annexe');
    });

    test('says so if the network is gone', async () => {
        await launch(newPhone(), { url: '/edit-network?networkId=gone' });

        expect(await see('Network not found')).toBeVisible();
    });
});
