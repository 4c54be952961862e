import { rmSync, writeFileSync } from 'node:fs';
import * as readings from '../../../utils/readings';
import { launch, launchHomeWith, see, tap } from '../../support/screens';
import { newPhone } from '../../support/world';

function phoneWithBrokenDatabase() {
    const phone = newPhone();
    writeFileSync(phone.databasePath, 'not a database '.repeat(100));
    return phone;
}

test('a database that cannot be opened gets a screen of its own', async () => {
    await launch(phoneWithBrokenDatabase());

    expect(await see('Your data could not be opened')).toBeVisible();
});

test('Try again starts the app once the database opens', async () => {
    const { phone } = await launch(phoneWithBrokenDatabase());
    rmSync(phone.databasePath);

    await tap('Try again');

    expect(await see('No networks yet')).toBeVisible();
});

test('a failed write is reported', async () => {
    const { app } = await launchHomeWith([]);
    await app.database.read((sql) => sql.run('PRAGMA query_only = ON'));

    await tap('Auto-read', { role: 'switch' });

    expect(await see('Could not save')).toBeOnTheScreen();
});

test('a screen that crashes shows a way back', async () => {
    const { gateway } = await launchHomeWith([{ address: 1 }]);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(readings, 'formatValue').mockImplementation(() => {
        throw new Error('A bug');
    });

    gateway.announce(1);
    await tap('Back to Networks');

    expect(await see('Networks')).toBeVisible();
});

test.each(['/home', '/device/gone', '/no/such/screen'])(
    'a link to %s with no network leads to Networks',
    async (url) => {
        await launch(newPhone(), { url });

        expect(await see('No networks yet')).toBeVisible();
    },
);

test('a link to a device that is gone says so', async () => {
    const { phone, quit } = await launchHomeWith([]);
    await quit();

    await launch(phone, { url: '/device/gone' });

    expect(await see('Device not found')).toBeVisible();
});
