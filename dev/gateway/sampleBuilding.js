const sensors = (...quantities) => quantities.map((quantity) => ({ quantity }));

// Between them, these models have every quantity and both kinds of output.
const MODELS = {
    roomSensor: { sensors: sensors('temperature', 'humidity', 'pressure') },
    meetingRoom: {
        sensors: sensors('temperature', 'humidity', 'co2', 'soundLevel'),
        outputs: [
            { kind: 'switch', value: 1 },
            { kind: 'dimmer', value: 60 },
        ],
    },
    plantMonitor: { sensors: sensors('voltage', 'frequency', 'acceleration') },
    airQuality: { sensors: sensors('temperature', 'humidity', 'co2', 'pressure') },
    flowAndReturn: { sensors: sensors('temperature', 'temperature'), outputs: [{ kind: 'switch' }] },
    roofMast: { sensors: sensors('temperature', 'humidity', 'pressure', 'altitude', 'acceleration') },
    lightingCircuit: { sensors: sensors('voltage'), outputs: [{ kind: 'dimmer', value: 35 }] },
};

const modelAt = (position) => Object.values(MODELS)[position % Object.keys(MODELS).length];

// An office with `count` bonded units. Where there is room, a few addresses are left free between them.
export function sampleBuilding(count) {
    const gapEvery = count > 200 ? Infinity : 6;
    return Array.from({ length: count }, (_, position) => ({
        ...modelAt(position),
        address: 1 + position + Math.floor(position / gapEvery),
    }));
}

export function sampleSpares(count) {
    return Array.from({ length: count }, (_, position) => modelAt(position + 3));
}
