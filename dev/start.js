// `npm run dev`: two stand-in gateways, Metro for the phone, and the browser preview.
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { OFFLINE_EXPO } from './offlineExpo.js';

const PORTS = { building: 1438, empty: 1439, metro: 8081, preview: 8082 };

// The gateways also listen here, so that a phone on the same Wi-Fi can reach them.
const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const hosts = ['127.0.0.1', lanAddress].filter(Boolean).map((host) => `--host ${host}`);
const gateway = (options) => `node dev/fakeGateway.js ${hosts.join(' ')} --realistic ${options}`;

const phoneSteps = lanAddress
    ? `open http://${lanAddress}:${PORTS.metro} in the development build, then connect to host ${lanAddress}`
    : 'put this computer on the same Wi-Fi as the phone, and start again';

console.log(`
Hopwise is starting. Ctrl-C stops everything.

  In a browser   open http://localhost:${PORTS.preview}, then use Find gateways or enter host 127.0.0.1
  On a phone     ${phoneSteps}

  Port ${PORTS.building}      a sample building; its QR labels and switches are at http://127.0.0.1:${PORTS.building}
  Port ${PORTS.empty}      an empty gateway, to create a network on: http://127.0.0.1:${PORTS.empty}
`);

const { result } = concurrently(
    [
        { name: 'building', command: gateway(`--port ${PORTS.building} --dead 1`) },
        { name: 'empty', command: gateway(`--port ${PORTS.empty} --nodes 0 --seed 2`) },
        { name: 'phone', command: `expo start --dev-client --port ${PORTS.metro}`, env: OFFLINE_EXPO },
        { name: 'preview', command: `expo start dev/preview --port ${PORTS.preview}`, env: OFFLINE_EXPO },
    ],
    { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
