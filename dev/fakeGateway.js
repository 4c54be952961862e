// The stand-in gateway's command line. Tests call `startGateway` themselves.
import { parseArgs } from 'node:util';
import { serveControlPage } from './gateway/controlPage.js';
import { FAULT_KINDS } from './gateway/faults.js';
import { startGateway } from './gateway/gateway.js';
import { sampleBuilding, sampleSpares } from './gateway/sampleBuilding.js';
import { deviceCode } from './gateway/units.js';

const NODE_SEEN_EVERY_MS = 2000;

const USAGE = `Usage: npm run gateway -- [options]

  --host <address>        where to listen; may be repeated (127.0.0.1)
  --port <number>         (1438)
  --nodes <0-239>         bonded devices (24)
  --dead <0-239>          how many of them never answer (0)
  --spares <0-239>        unbonded devices (6)
  --seed <number>         another seed is another gateway, with other devices (1)
  --realistic             take as long as a real radio
  --fault <command=kind>  may be repeated; * is every command; kinds: ${Object.keys(FAULT_KINDS).join(', ')}`;

const OPTIONS = {
    host: { type: 'string', multiple: true, default: ['127.0.0.1'] },
    port: { type: 'string', default: '1438' },
    nodes: { type: 'string', default: '24' },
    dead: { type: 'string', default: '0' },
    spares: { type: 'string', default: '6' },
    seed: { type: 'string', default: '1' },
    realistic: { type: 'boolean', default: false },
    fault: { type: 'string', multiple: true, default: [] },
    help: { type: 'boolean', default: false },
};

function numberOption(options, name, max) {
    if (/^\d+$/.test(options[name]) && Number(options[name]) <= max) return Number(options[name]);
    throw new Error(`--${name} takes a whole number from 0 to ${max}.`);
}

function announceSomeNode({ mesh, announce }) {
    const node = mesh.random.pick(mesh.nodes().filter(mesh.isReachable));
    if (node) announce(node.address, node.rssi + mesh.random.between(-2, 2));
}

async function run(options) {
    const nodes = sampleBuilding(numberOption(options, 'nodes', 239));
    const deadCount = numberOption(options, 'dead', nodes.length);
    for (let turn = 0; turn < deadCount; turn += 1) {
        nodes[Math.floor(((turn + 0.5) * nodes.length) / deadCount)].dead = true;
    }

    const gateway = await startGateway({
        hosts: options.host,
        port: numberOption(options, 'port', 65535),
        gatewayId: `stand-in-${options.seed}`,
        seed: options.seed,
        nodes,
        spares: sampleSpares(numberOption(options, 'spares', 239)),
        realistic: options.realistic,
        servePage: serveControlPage,
    });
    options.fault.forEach((fault) => gateway.faults.set(...fault.split('=')));
    setInterval(() => announceSomeNode(gateway), NODE_SEEN_EVERY_MS);

    console.log(
        `Stand-in gateway with ${nodes.length} devices: host ${options.host.join(' or ')}, port ${gateway.port}`,
    );
    console.log(`QR labels and switches: http://${gateway.host}:${gateway.port}`);
    gateway.mesh.spares().forEach((spare) => console.log(`Spare device: ${deviceCode(spare)}`));
}

try {
    const { values } = parseArgs({ options: OPTIONS });
    if (values.help) console.log(USAGE);
    else await run(values);
} catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(1);
}
