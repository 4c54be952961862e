// The stand-in's own web page: QR labels for its spare devices, and its switches.
import { text as readText } from 'node:stream/consumers';
import QRCode from 'qrcode';
import { COMMANDS } from './coordinator.js';
import { FAULT_KINDS } from './faults.js';
import { deviceCode } from './units.js';

const STYLE = `
    body { font: 15px system-ui; margin: 24px; } form { display: inline; } td { padding: 2px 12px 2px 0; }
    figure { display: inline-block; width: 200px; margin: 0 48px 32px 0; } code { word-break: break-all; user-select: all; }`;

const ACTIONS = {
    fault: ({ faults }, { command, kind }) =>
        FAULT_KINDS[kind] ? faults.set(command, kind) : faults.clear(command),
    timing: ({ mesh }) => (mesh.realistic = !mesh.realistic),
    drop: (gateway) => gateway.dropLinks(),
    power: (gateway, { hwId }) => flip(gateway, hwId, 'dead'),
    button: (gateway, { hwId }) => flip(gateway, hwId, 'buttonPressed'),
};

function flip({ mesh }, hwId, property) {
    const unit = mesh.unitWithId(String(hwId));
    if (unit) unit[property] = !unit[property];
}

function form(fields, control) {
    const inputs = Object.entries(fields).map(
        ([name, value]) => `<input type="hidden" name="${name}" value="${value}">`,
    );
    return `<form method="post">${inputs.join('')}${control}</form>`;
}

const button = (label, fields) => form(fields, `<button>${label}</button>`);

async function spareLabel(unit) {
    const code = deviceCode(unit);
    const press = button(unit.buttonPressed ? 'Release its button' : 'Press its button', {
        action: 'button',
        hwId: unit.hwId,
    });
    return `<figure>${await QRCode.toString(code, { type: 'svg' })}<code>${code}</code><br>${press}</figure>`;
}

function faultRow({ faults }, command) {
    const options = Object.entries({ none: 'Answer normally', ...FAULT_KINDS }).map(
        ([kind, label]) =>
            `<option value="${kind}" ${faults.kindFor(command) === kind ? 'selected' : ''}>${label}`,
    );
    const choice = `<select name="kind" aria-label="${command}" onchange="this.form.submit()">${options.join('')}</select>`;
    return `<tr><td>${command === '*' ? 'Every command' : command}<td>${form({ action: 'fault', command }, choice)}`;
}

function nodeRow({ address, hwId, sensors, outputs, dead }) {
    const parts = [
        ...sensors.map(({ index, quantity }) => `${index} ${quantity}`),
        ...outputs.map(({ kind, value }) => `${kind} at ${value}`),
    ];
    return `<tr><td>${address}<td><code>${hwId}</code><td>${button(dead ? 'Revive' : 'Kill', { action: 'power', hwId })}<td>${parts.join(', ')}`;
}

async function page(gateway) {
    const { mesh } = gateway;
    const nodes = mesh.nodes().sort((first, second) => first.address - second.address);
    return `<!doctype html><meta charset="utf-8"><title>Stand-in gateway</title><style>${STYLE}</style>
        <h1>Stand-in gateway</h1>
        <h2>Spare devices</h2>${(await Promise.all(mesh.spares().map(spareLabel))).join('')}
        <h2>Switches</h2>
        ${button(mesh.realistic ? 'Answer instantly' : 'Use realistic radio timing', { action: 'timing' })}
        ${button('Drop every link', { action: 'drop' })}
        <table>${['*', ...COMMANDS].map((command) => faultRow(gateway, command)).join('')}</table>
        <h2>Bonded devices</h2><table>${nodes.map(nodeRow).join('')}</table>`;
}

export async function serveControlPage(gateway, request, response) {
    if (request.method === 'POST') {
        const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
        ACTIONS[fields.action]?.(gateway, fields);
        response.writeHead(303, { location: '/' }).end();
    } else if (request.url === '/spares.json') {
        // The preview, which is served from another port, makes its NFC tags from these.
        response
            .writeHead(200, { 'content-type': 'application/json', 'access-control-allow-origin': '*' })
            .end(JSON.stringify(gateway.mesh.spares().map(({ hwId, key }) => ({ hwId, key }))));
    } else {
        response.writeHead(200, { 'content-type': 'text/html' }).end(await page(gateway));
    }
}
