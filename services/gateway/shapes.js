import * as v from 'valibot';
import {
    FIRST_ADDRESS,
    LAST_ADDRESS,
    LAST_SENSOR_INDEX,
    MAX_DIMMER_LEVEL,
    RF_CHANNEL_RANGE,
    TX_POWER_RANGE,
} from '../../constants/limits';

const OUTPUT_KINDS = ['switch', 'dimmer'];

const wholeNumber = ({ min, max = Number.MAX_SAFE_INTEGER }) =>
    v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const shortText = v.pipe(v.string(), v.maxLength(200));
const address = wholeNumber({ min: FIRST_ADDRESS, max: LAST_ADDRESS });
const hwId = v.pipe(v.string(), v.regex(/^[0-9a-f]{8}$/i), v.toUpperCase());
const position = wholeNumber({ min: 0 });
const outputValue = wholeNumber({ min: 0, max: MAX_DIMMER_LEVEL });

function noRepeated(field) {
    return v.check((items) => {
        const values = items.map((item) => item[field]).filter((value) => value !== undefined);
        return new Set(values).size === values.length;
    });
}

function sensorList(slot) {
    const sensor = v.object({
        index: wholeNumber({ min: 0, max: LAST_SENSOR_INDEX }),
        slot,
        quantity: v.pipe(shortText, v.nonEmpty()),
        unit: shortText,
        value: v.nullable(v.pipe(v.number(), v.finite())),
    });
    return v.pipe(v.array(sensor), noRepeated('index'), noRepeated('slot'));
}

// An output of a kind that Hopwise cannot control is left out, so that the rest of the device works.
const outputList = v.pipe(
    v.array(v.looseObject({ kind: v.string() })),
    v.filterItems((output) => OUTPUT_KINDS.includes(output.kind)),
    v.array(v.object({ index: position, kind: v.string(), value: outputValue })),
    noRepeated('index'),
);

export const replyShape = v.object({
    id: v.string(),
    status: v.picklist(['ok', 'error']),
    data: v.optional(v.unknown()),
});

export const nodeSeenShape = v.object({
    event: v.literal('nodeSeen'),
    addr: address,
    rssi: v.nullish(v.pipe(v.number(), v.minValue(-200), v.maxValue(200), v.transform(Math.round)), null),
});

const textOrNull = v.fallback(v.nullable(v.string()), null);
export const refusalShape = v.fallback(v.object({ code: textOrNull, message: textOrNull }), {
    code: null,
    message: null,
});

// The `data` of a successful reply.
export const dataShapes = {
    nothing: v.pipe(
        v.unknown(),
        v.transform(() => ({})),
    ),
    status: v.object({
        gatewayId: v.pipe(shortText, v.nonEmpty()),
        rfChannel: wholeNumber(RF_CHANNEL_RANGE),
        txPower: wholeNumber(TX_POWER_RANGE),
        nodes: v.pipe(
            v.array(v.object({ addr: address, hwId })),
            noRepeated('addr'),
            noRepeated('hwId'),
            v.mapItems((node) => ({ address: node.addr, hwId: node.hwId })),
        ),
        changing: v.optional(v.boolean(), false),
    }),
    discovery: v.object({ reached: v.array(address) }),
    radioChange: v.object({ missed: v.array(address) }),
    bond: v.object({ hwId }),
    enumeration: v.object({ hwId, sensors: sensorList(position), outputs: outputList }),
    reading: v.object({
        hwId: v.optional(hwId),
        sensors: sensorList(v.optional(position)),
        outputs: v.optional(outputList, []),
    }),
    output: v.object({ index: position, value: outputValue }),
};
