import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pause } from '../../../utils/pause';
import { nodesAt } from '../../support/joining';
import { launchConnect, submitEndpoint } from '../../support/joiningScreens';
import { eventually, launch, launchHomeWith, see, tap, wait } from '../../support/screens';
import { gatewayWith, newPhone, saveNetwork } from '../../support/world';

const HOME_OVER_NETWORKS = ['networks', '(network)', 'home'];

// The routes of the native stacks, from the bottom up.
async function openRoutes() {
    await wait(1000);
    const screens = screen.container.queryAll((element) => element.props.screenId);
    return screens.map((element) => element.props.screenId.split(':')[0]);
}

function slowDownReads(database) {
    const { read } = database;
    jest.spyOn(database, 'read').mockImplementation(async (query) => {
        await pause(300);
        return read(query);
    });
}

test('a first launch opens Networks alone', async () => {
    await launch();

    expect(await openRoutes()).toEqual(['networks']);
});

test("after a launch, the system's back leads from Home to Networks", async () => {
    await launchHomeWith([]);

    await act(() => router.back());

    expect(await openRoutes()).toEqual(['networks']);
});

test('joining leaves no form behind Home', async () => {
    await launchConnect();

    await submitEndpoint(await gatewayWith(nodesAt(1)));

    expect(await openRoutes()).toEqual(HOME_OVER_NETWORKS);
});

test('tapping a second network while the first is opening stacks no screen twice', async () => {
    const { app } = await launchHomeWith([]);
    await saveNetwork(app, await gatewayWith([]), 'Maple Street');
    await saveNetwork(app, await gatewayWith([]), 'Workbench');
    await tap('Networks');
    slowDownReads(app.database);

    await tap(/Maple Street.*devices/);
    await tap(/Workbench.*devices/);
    await eventually(() => screen.getByRole('heading', { name: 'Workbench' }));

    expect(await openRoutes()).toEqual(HOME_OVER_NETWORKS);
});

test.each(['/', '/no/such/screen'])('a link to %s opens no second Home', async (url) => {
    await launchHomeWith([]);

    await act(() => router.navigate(url));

    expect(await openRoutes()).toEqual(HOME_OVER_NETWORKS);
});

test('a link to Home with no network opens no second Networks', async () => {
    await launch(newPhone(), { url: '/home' });

    expect(await openRoutes()).toEqual(['networks']);
});

test('deleting the open network from inside leaves none of its screens behind', async () => {
    await launchHomeWith(nodesAt(1));
    await tap('Network Settings');
    await tap(/^Name, host and port/);

    await tap('Delete network');
    await tap('Delete from this phone');
    await see('No networks yet');

    expect(await openRoutes()).toEqual(['networks']);
});
