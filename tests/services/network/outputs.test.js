import { setOutput } from '../../../services/network/outputs';
import { passTime, waitOut } from '../../support/time';
import { openNetworkWith } from '../../support/world';

async function openDimmerAt20(extra) {
    const world = await openNetworkWith([{ address: 1, outputs: [{ kind: 'dimmer', value: 20, ...extra }] }]);
    const dimmer = () => world.network.deviceAt(1).outputs[0];
    return { ...world, dimmer, dimTo: (value) => waitOut(setOutput(world.network, dimmer(), value)) };
}

test('the value that the device reports is stored, not the one asked for', async () => {
    const { dimmer, dimTo } = await openDimmerAt20({ limit: 70 });

    await dimTo(80);

    expect(dimmer().value).toBe(70);
});

test('a dimmer that is switched off remembers its level', async () => {
    const { dimmer, dimTo } = await openDimmerAt20();

    await dimTo(0);

    expect(dimmer()).toMatchObject({ value: 0, lastLevel: 20 });
});

test('a change that gets no reply reverts', async () => {
    const { gateway, network, dimmer, dimTo } = await openDimmerAt20();
    gateway.faults.set('output.set', 'silent');

    await expect(dimTo(80)).rejects.toMatchObject({ kind: 'timeout' });

    expect(dimmer().value).toBe(20);
    expect(network.store.getState().pendingOutputs).toEqual({});
});

test('a change whose reply was lost shows once the device has been asked', async () => {
    const { gateway, dimmer, dimTo } = await openDimmerAt20();
    gateway.faults.set('output.set', 'loseReply');

    await dimTo(80).catch(() => {});
    await passTime(3000);

    expect(dimmer().value).toBe(80);
});

test('a change that waits 5 s for the radio is withdrawn and never sent', async () => {
    const { gateway, network, dimTo } = await openDimmerAt20();
    gateway.faults.set('network.discover', 'slow', { delayMs: 8000 });
    const discovery = network.onRadio((operations) => operations.discover());

    await expect(dimTo(80)).rejects.toMatchObject({ kind: 'withdrawn' });
    await waitOut(discovery);
    await passTime(1000);

    expect(gateway.requestsFor('output.set')).toEqual([]);
});

test('a change that is waiting when the link drops is not sent after reconnecting', async () => {
    const { gateway, network, dimTo } = await openDimmerAt20();
    gateway.faults.set('network.discover', 'drop');
    network.onRadio((operations) => operations.discover()).catch(() => {});

    await expect(dimTo(80)).rejects.toMatchObject({ kind: 'offline' });
    await passTime(4000);

    expect(gateway.requestsFor('output.set')).toEqual([]);
});
