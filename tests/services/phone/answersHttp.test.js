import { answersHttp } from '../../../services/phone/answersHttp';
import { webServer } from '../../support/strangers';
import { gatewayWith } from '../../support/world';

const urlOf = ({ host, port }) => `http://${host}:${port}/api`;

test('a gateway that has no page to show still counts as answering', async () => {
    expect(await answersHttp(urlOf(await gatewayWith([])))).toBe(true);
});

test('a closed port does not answer', async () => {
    const gateway = await gatewayWith([]);
    await gateway.stop();

    expect(await answersHttp(urlOf(gateway))).toBe(false);
});

test('a request that is left hanging can be cancelled', async () => {
    const cancel = new AbortController();
    const server = await webServer({ onRequest: () => cancel.abort() });

    expect(await answersHttp(urlOf(server), cancel.signal)).toBe(false);
});

test('a redirect is not followed', async () => {
    const onFollowed = jest.fn((request, response) => response.end());
    const location = urlOf(await webServer({ onRequest: onFollowed }));
    const server = await webServer({
        onRequest: (request, response) => response.writeHead(302, { location }).end(),
    });

    expect(await answersHttp(urlOf(server))).toBe(true);
    expect(onFollowed).not.toHaveBeenCalled();
});
