import { QUANTITIES } from '../../constants/quantities';
import { serveControlPage } from '../../dev/gateway/controlPage';
import { plainClient } from '../../dev/gateway/plainClient';
import { sampleBuilding } from '../../dev/gateway/sampleBuilding';
import { deviceCode } from '../../dev/gateway/units';
import { passTime, waitOut } from '../support/time';
import { gatewayWith } from '../support/world';

const pageOf = (gateway) => `http://${gateway.host}:${gateway.port}/`;

test('the sample building has every quantity', () => {
    const quantities = sampleBuilding(24).flatMap((node) => node.sensors.map((sensor) => sensor.quantity));

    expect(new Set(quantities)).toEqual(new Set(QUANTITIES.keys()));
});

test.each([200, 239])('a sample building of %d stays within the addresses', (count) => {
    expect(sampleBuilding(count).at(-1).address).toBeLessThanOrEqual(239);
});

test('a bond with the wrong key fails', async () => {
    const gateway = await gatewayWith([]);
    const client = await plainClient(gateway);

    const bond = client.bondWithKey({ hwId: gateway.addUnit().hwId, address: 1 }, '0'.repeat(32));

    await expect(bond).rejects.toMatchObject({ code: 'bond_failed' });
});

test("one client's bond shows as changing to another", async () => {
    const gateway = await gatewayWith([], { realistic: true });
    const [first, second] = [await plainClient(gateway), await plainClient(gateway)];
    gateway.addUnit({ buttonPressed: true });
    const bond = first.bondByButton(1);
    await passTime(500);

    expect(await second.status()).toMatchObject({ changing: true, nodes: [] });
    await waitOut(bond);
});

test('requests beyond the 32 that wait are refused as busy', async () => {
    const client = await plainClient(
        await gatewayWith([{ address: 1, requestMs: 100 }], { realistic: true }),
    );

    const reads = await waitOut(
        Promise.allSettled(Array.from({ length: 34 }, () => client.readSensors({ address: 1 }))),
    );

    expect(reads.flatMap((read) => read.reason?.code ?? [])).toEqual(['busy']);
});

test("the control page shows a spare device's code", async () => {
    const gateway = await gatewayWith([], { spares: [{}], servePage: serveControlPage });

    const page = await (await fetch(pageOf(gateway))).text();

    expect(page).toContain(deviceCode(gateway.mesh.spares()[0]));
});

test('the control page flips a switch while the gateway runs', async () => {
    const gateway = await gatewayWith([{ address: 1 }], { servePage: serveControlPage });
    const client = await plainClient(gateway);

    await fetch(pageOf(gateway), { method: 'POST', body: 'action=fault&command=sensor.read&kind=refuse' });

    await expect(client.readSensors({ address: 1 })).rejects.toMatchObject({ kind: 'refused' });
});

test('a fault for a misspelt command is refused rather than ignored', async () => {
    const gateway = await gatewayWith([]);

    expect(() => gateway.faults.set('sensor.raed', 'refuse')).toThrow('Unknown command "sensor.raed"');
});
