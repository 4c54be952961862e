import { eventually, launchHomeWith, tap, wait } from '../support/screens';

test('the exported log has the request and the reply of a sensor that was just read', async () => {
    const { gateway, phone } = await launchHomeWith([{ address: 5, name: 'Hall' }]);
    await tap(/Hall/);
    await tap('Read');
    await wait(200);
    await tap('Back');

    await tap('Log');
    await tap('Export');

    await eventually(() => expect(phone.files.shared).toHaveLength(1));
    const [{ name, text }] = phone.files.shared;
    const [{ id }] = gateway.requestsFor('sensor.read');
    expect(name).toMatch(/\.txt$/);
    expect(text).toMatch(new RegExp(`\tout\t5\t.*\tsensor.read\t.*"id":"${id}"`));
    expect(text).toMatch(new RegExp(`\tin\t5\t.*\tsensor.read\tok\t.*"id":"${id}"`));
});
