import { commandsSentTo, connectTo, nodesAt, savedNetworks } from '../../support/joining';
import { passTime, until, waitOut } from '../../support/time';
import { gatewayWith, joinGateway, openNetworkWith } from '../../support/world';

const SAME_RADIO = { name: 'Greenhouse', rfChannel: 52, txPower: 7 };
const NEW_RADIO = { name: 'Greenhouse', rfChannel: 0, txPower: 3 };

async function offeredToCreate() {
    const world = await connectTo(await gatewayWith([]), { intent: 'create' });
    world.gateway.requests.length = 0;
    return world;
}

test('an empty gateway is neither changed nor saved until the user says so', async () => {
    const { app, gateway } = await connectTo(await gatewayWith([]), { intent: 'create' });

    expect(commandsSentTo(gateway)).toEqual(['status']);
    expect(await savedNetworks(app)).toEqual([]);
});

test('creating asks for the status again, then clears only if the gateway is empty', async () => {
    const { flow, gateway } = await offeredToCreate();

    await waitOut(flow.create(SAME_RADIO));

    expect(gateway.requests.slice(0, 2)).toMatchObject([
        { cmd: 'status' },
        { cmd: 'network.clear', args: { onlyIfEmpty: true } },
    ]);
});

test('radio options that were left alone are not sent', async () => {
    const { flow, gateway } = await offeredToCreate();

    await waitOut(flow.create(SAME_RADIO));

    expect(commandsSentTo(gateway)).not.toContain('network.set');
});

test('changed radio options are set after the clear', async () => {
    const { flow, gateway } = await offeredToCreate();

    await waitOut(flow.create(NEW_RADIO));

    expect(gateway.requests.filter(({ cmd }) => cmd !== 'status')).toMatchObject([
        { cmd: 'network.clear' },
        { cmd: 'network.set', args: { rfChannel: 0, txPower: 3 } },
    ]);
});

test('the new network is saved with its name and radio options', async () => {
    const { app, flow } = await offeredToCreate();

    await waitOut(flow.create(NEW_RADIO));

    expect(await savedNetworks(app)).toMatchObject([NEW_RADIO]);
});

test('creating on a saved gateway makes no second record', async () => {
    const { app, gateway, network } = await openNetworkWith([]);
    const { flow } = await connectTo(gateway, { app, intent: 'create' });

    await waitOut(flow.create(SAME_RADIO));

    expect(await savedNetworks(app)).toMatchObject([{ id: network.id, name: 'Greenhouse' }]);
});

test('a gateway with devices is offered for joining instead', async () => {
    const { flow } = await connectTo(await gatewayWith(nodesAt(1, 2)), { intent: 'create' });

    expect(flow.store.getState().step).toBe('inUse');
});

test('no clear is sent if a device has been bonded since the offer', async () => {
    const { flow, gateway } = await offeredToCreate();
    gateway.addUnit({ address: 1 });

    await waitOut(flow.create(NEW_RADIO));

    expect(new Set(commandsSentTo(gateway))).toEqual(new Set(['status']));
    expect(flow.store.getState()).toMatchObject({ step: 'inUse', status: { nodes: nodesAt(1) } });
});

test('a device that is bonded while the clear is on its way survives', async () => {
    const { flow, gateway } = await offeredToCreate();
    gateway.faults.set('network.clear', 'slow', { delayMs: 2000 });
    const creating = flow.create(NEW_RADIO);
    await until(() => commandsSentTo(gateway).includes('network.clear'));

    gateway.addUnit({ address: 1 });
    await waitOut(creating);

    expect(gateway.mesh.nodes()).toMatchObject([{ address: 1, rfChannel: 52 }]);
    expect(flow.store.getState().step).toBe('inUse');
});

test('no clear is sent while another phone is bonding', async () => {
    const { flow, gateway } = await offeredToCreate();
    const otherPhone = await joinGateway(gateway);
    gateway.faults.set('bond.manual', 'slow', { delayMs: 20_000 });
    otherPhone.network.onRadio((operations) => operations.bondByButton(1)).catch(() => {});
    await until(() => commandsSentTo(gateway).includes('bond.manual'));

    await waitOut(flow.create(SAME_RADIO));

    expect(commandsSentTo(gateway)).not.toContain('network.clear');
    expect(flow.store.getState().error).toMatchObject({ kind: 'changing' });
});

test('no clear is sent to another gateway that has taken the host', async () => {
    const { flow, gateway } = await offeredToCreate();
    gateway.mesh.gatewayId = 'next door';

    await waitOut(flow.create(SAME_RADIO));

    expect(commandsSentTo(gateway)).toEqual(['status']);
    expect(flow.store.getState().error).toMatchObject({ kind: 'differentGateway' });
});

test.each(['network.clear', 'network.set'])(
    'a refused %s is reported, and saves nothing',
    async (command) => {
        const { app, flow, gateway } = await offeredToCreate();
        gateway.faults.set(command, 'refuse', { code: 'busy' });

        await waitOut(flow.create(NEW_RADIO));

        expect(flow.store.getState()).toMatchObject({ step: 'empty', error: { code: 'busy' } });
        expect(await savedNetworks(app)).toEqual([]);
    },
);

test.each([
    ['network.clear', 'dropAfter'],
    ['network.clear', 'loseReply'],
    ['network.clear', 'slow'],
    ['network.set', 'dropAfter'],
    ['network.set', 'loseReply'],
])('a %s that worked without a reply (%s) is not sent again', async (command, fault) => {
    const { app, flow, gateway } = await offeredToCreate();
    gateway.faults.set(command, fault);

    await waitOut(flow.create(NEW_RADIO));

    expect(gateway.requestsFor(command)).toHaveLength(1);
    expect(await savedNetworks(app)).toMatchObject([NEW_RADIO]);
});

test('radio options that never arrived are reported as not set', async () => {
    const { flow, gateway } = await offeredToCreate();
    gateway.faults.set('network.set', 'drop');

    await waitOut(flow.create(NEW_RADIO));

    expect(flow.store.getState()).toMatchObject({ step: 'empty', error: { kind: 'notCarriedOut' } });
});

test('checking on a gateway that has gone away ends when the user gives up', async () => {
    const { flow, gateway } = await offeredToCreate();
    gateway.faults.set('network.clear', 'silent');
    flow.create(NEW_RADIO);
    await until(() => commandsSentTo(gateway).includes('network.clear'));
    await gateway.stop();
    await until(() => flow.store.getState().activity === 'checking');

    flow.backToForm();
    await gateway.start();
    await passTime(5000);

    expect(commandsSentTo(gateway)).toEqual(['status', 'network.clear']);
});
