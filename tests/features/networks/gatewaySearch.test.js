import { isLoopback, silentSocket } from '../../../dev/standIns/loopback';
import { createGatewaySearch } from '../../../features/networks/services/gatewaySearch';
import { answersHttp } from '../../../services/phone/answersHttp';
import { onTestEnd } from '../../support/cleanUp';
import { commandsSentTo, nodesAt } from '../../support/joining';
import { webServer } from '../../support/strangers';
import { passTime, until, waitOut } from '../../support/time';
import { gatewayWith, newPhone, saveNetwork, startAppOn } from '../../support/world';

const UNUSED_PORT = 1;

const hostOf = (url) => new URL(url).hostname;
const hostsGivenTo = (spy) => spy.mock.calls.map(([url]) => hostOf(url));
const neverAnswers = (url, signal) =>
    new Promise((resolve) => signal.addEventListener('abort', () => resolve(false)));
const onlyFrom = (host) => async (url, signal) => hostOf(url) === host || neverAnswers(url, signal);

// `sift` replaces the stand-in Wi-Fi's way of telling which hosts answer.
async function newSearch(sift) {
    const phone = newPhone();
    const sifts = jest.spyOn(phone.wifi, 'answersHttp');
    if (sift) sifts.mockImplementation(sift);
    const sockets = jest.spyOn(phone, 'openSocket');
    const app = await startAppOn(phone);
    const search = createGatewaySearch(app);
    const leave = search.attach();
    onTestEnd(leave);
    return { app, phone, search, leave, sifts, sockets, state: search.store.getState };
}

test('gateways are listed with their device count and whether they are saved', async () => {
    const known = await gatewayWith(nodesAt(1, 2));
    await gatewayWith([], { hosts: ['127.0.0.2'], port: known.port });
    const { app, search, state } = await newSearch();
    await saveNetwork(app, known);

    await waitOut(search.start(known.port));

    const found = Object.fromEntries(state().gateways.map((gateway) => [gateway.host, gateway]));
    expect(found).toMatchObject({
        '127.0.0.1': { deviceCount: 2, saved: { name: 'Riverside Office' } },
        '127.0.0.2': { deviceCount: 0, saved: null },
    });
});

test('another gateway at a saved host is not shown as saved', async () => {
    const gateway = await gatewayWith([]);
    const { app, search, state } = await newSearch();
    await saveNetwork(app, gateway);
    gateway.mesh.gatewayId = 'next door';

    await waitOut(search.start(gateway.port));

    expect(state().gateways).toMatchObject([{ saved: null }]);
});

test('a socket is opened only to hosts that answer HTTP', async () => {
    const gateway = await gatewayWith([], { hosts: ['127.0.0.1', '127.0.0.254'] });
    const { search, sockets } = await newSearch(async (url) => isLoopback(url) && answersHttp(url));

    await search.start(gateway.port);

    expect(hostsGivenTo(sockets).sort()).toEqual(['127.0.0.1', '127.0.0.254']);
});

test('a gateway that is found is sent nothing but a status', async () => {
    const gateway = await gatewayWith([]);
    const { search } = await newSearch();

    await waitOut(search.start(gateway.port));

    expect(commandsSentTo(gateway)).toEqual(['status']);
});

test('a gateway with two hosts is listed once', async () => {
    const gateway = await gatewayWith([], { hosts: ['127.0.0.1', '127.0.0.2'] });
    const { search, state } = await newSearch();

    await waitOut(search.start(gateway.port));

    expect(state().gateways).toHaveLength(1);
});

test('a gateway whose answer outlasts a restarted search is listed once', async () => {
    const gateway = await gatewayWith([]);
    gateway.faults.set('status', 'late', { delayMs: 1000 });
    const { search, state } = await newSearch();
    search.start(gateway.port);
    await until(() => gateway.requests.length === 1);

    await waitOut(search.start(gateway.port));

    expect(state().gateways).toHaveLength(1);
});

test('a web server on the same port is left out', async () => {
    const { port } = await webServer();
    const { search, state } = await newSearch();

    await waitOut(search.start(port));

    expect(state()).toMatchObject({ phase: 'finished', gateways: [] });
});

test('a gateway is listed while the search goes on', async () => {
    const gateway = await gatewayWith([]);
    const { search, state } = await newSearch(onlyFrom(gateway.host));

    search.start(gateway.port);
    await until(() => state().gateways.length === 1);

    expect(state().phase).toBe('searching');
});

test('every address has been tried within 15 s, even if none answers', async () => {
    const { search, sifts, state } = await newSearch(neverAnswers);

    search.start(UNUSED_PORT);
    await passTime(15_000);

    expect(new Set(hostsGivenTo(sifts)).size).toBe(253);
    expect(state().phase).toBe('finished');
});

test('a last host that answers HTTP and then stalls does not stretch the 15 s', async () => {
    const { search, sockets, state } = await newSearch(onlyFrom('127.0.0.254'));
    sockets.mockImplementation(silentSocket);

    search.start(UNUSED_PORT);
    await passTime(14_500);

    expect(sockets).toHaveBeenCalledTimes(1);
    expect(state().phase).toBe('finished');
});

test.each([
    ['stopping', ({ search }) => search.stop()],
    ['leaving the screen', ({ leave }) => leave()],
])('%s cancels the 48 requests under way, and starts no more', async (_, end) => {
    const world = await newSearch(neverAnswers);
    world.search.start(UNUSED_PORT);
    await passTime(100);

    end(world);
    await passTime(100);

    expect(world.sifts.mock.calls.map(([, signal]) => signal.aborted)).toEqual(Array(48).fill(true));
    expect(world.state().phase).toBe('stopped');
});

test('off Wi-Fi nothing is asked', async () => {
    const { phone, search, sifts, state } = await newSearch();
    phone.wifi.leave();

    await search.start(UNUSED_PORT);

    expect(state().phase).toBe('impossible');
    expect(sifts).not.toHaveBeenCalled();
});

test('a search that was lost to the permission prompt is repeated once that is answered', async () => {
    const gateway = await gatewayWith([]);
    const { phone, search, sifts, state } = await newSearch(async () => false);
    phone.appState.change('inactive');
    await search.start(gateway.port);

    sifts.mockRestore();
    phone.appState.change('active');
    await passTime(2000);

    expect(state().gateways).toHaveLength(1);
});

test('coming back to the app starts no search that the user did not ask for', async () => {
    const { phone, sifts } = await newSearch();

    phone.appState.change('active');
    await passTime(500);

    expect(sifts).not.toHaveBeenCalled();
});
