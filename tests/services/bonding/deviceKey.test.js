import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { bondsOf, openQueueWith, SECOND_SPARE, SPARE } from '../../support/bonding';
import { passTime } from '../../support/time';
import { logOf } from '../../support/world';

const KEY = new RegExp(SPARE.key, 'i');
const spelledOut = (value) => inspect(value, { depth: null });

test.each(['none', 'refuse', 'late', 'dropAfter'])(
    'a key that the gateway echoes is kept nowhere (fault: %s)',
    async (fault) => {
        const { gateway, phone, app, network, bond } = await openQueueWith([], { echoKeys: true });
        if (fault !== 'none') gateway.faults.set('bond.smart', fault, { code: SPARE.key });

        await bond(SPARE);
        gateway.sendFrame(JSON.stringify({ event: 'keyUsed', key: SPARE.key }));
        await passTime(5000);

        expect(await logOf(network)).toContainEqual(expect.objectContaining({ command: 'bond.smart' }));
        expect(spelledOut([bondsOf(network), network.store.getState(), phone.settings.items])).not.toMatch(
            KEY,
        );
        await app.stop();
        expect(readFileSync(phone.databasePath, 'latin1')).not.toMatch(KEY);
    },
);

test("the log has none of a bond's bytes", async () => {
    const { network, bond } = await openQueueWith([], { echoKeys: true });

    await bond(SPARE);

    const entries = (await logOf(network)).filter(({ command }) => command === 'bond.smart');
    expect(entries).toMatchObject([{ payloadHex: '' }, { payloadHex: '' }]);
});

test("another phone's key is not logged when the gateway announces it", async () => {
    const { gateway, network } = await openQueueWith();

    gateway.sendFrame(JSON.stringify({ event: 'keyUsed', key: SPARE.key }));
    await passTime(500);

    expect((await logOf(network)).at(-1).json).toBe('{"event":"keyUsed","key":"[hidden]"}');
});

test("a waiting device's key is not in the queue's store", async () => {
    const { network, add } = await openQueueWith();

    add(SECOND_SPARE, { address: 1 });
    add(SPARE);

    expect(spelledOut(bondsOf(network))).not.toMatch(KEY);
});
