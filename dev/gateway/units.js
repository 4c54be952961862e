// A unit is one piece of hardware, bonded or not.

const QUANTITIES = {
    temperature: { unit: '°C', typical: 21.5, spread: 2.5 },
    humidity: { unit: '%', typical: 46, spread: 8 },
    co2: { unit: 'ppm', typical: 640, spread: 180 },
    voltage: { unit: 'V', typical: 231, spread: 3 },
    frequency: { unit: 'Hz', typical: 50, spread: 0.1 },
    pressure: { unit: 'hPa', typical: 1013, spread: 4 },
    soundLevel: { unit: 'dB', typical: 42, spread: 9 },
    altitude: { unit: 'm', typical: 64, spread: 1 },
    acceleration: { unit: 'm/s²', typical: 0.2, spread: 0.1 },
};
const OTHER_QUANTITY = { unit: '', typical: 10, spread: 1 };

const traitsOf = (quantity) => QUANTITIES[quantity] ?? OTHER_QUANTITY;
const rounded = (value) => Math.round(value * 100) / 100;
const wobble = (random, size) => (random.fraction() * 2 - 1) * size;

// A sensor that is given a `value` keeps it. Any other drifts.
function makeSensor(description, slot, random) {
    const { unit, typical, spread } = traitsOf(description.quantity);
    const drifts = description.value === undefined;
    return {
        slot,
        index: slot,
        unit,
        drifts,
        value: rounded(typical + wobble(random, spread)),
        ...description,
    };
}

export function drift(sensor, random) {
    if (!sensor.drifts) return;
    const { typical, spread } = traitsOf(sensor.quantity);
    sensor.value = rounded(sensor.value + (typical - sensor.value) / 50 + wobble(random, spread / 8));
}

// Fills in whatever `description` leaves out.
export function makeUnit({ sensors = [{ quantity: 'temperature' }], outputs = [], ...description }, random) {
    return {
        hwId: random.hex(8),
        key: random.hex(32),
        address: null,
        dead: false,
        rssi: random.between(-88, -52),
        requestMs: random.between(80, 600),
        bondMs: random.between(3000, 13_000),
        ...description,
        sensors: sensors.map((sensor, slot) => makeSensor(sensor, slot, random)),
        outputs: outputs.map((output, index) => ({ index, value: 0, ...output })),
    };
}

export function deviceCode({ hwId, key }) {
    return `MESH;ID:${hwId};KEY:${key};`;
}
