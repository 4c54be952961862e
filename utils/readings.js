import { QUANTITIES } from '../constants/quantities';

// A quantity that Hopwise does not know goes by the gateway's own name for it.
export function describeQuantity(quantity) {
    return (
        QUANTITIES.get(quantity) ?? {
            label: quantity,
            shortLabel: quantity,
            icon: 'chart-line',
            decimals: null,
        }
    );
}

// Null for a quantity that Hopwise does not know.
export function decimalsShown(quantity, value) {
    return quantity === 'voltage' && Math.abs(value) >= 100 ? 0 : describeQuantity(quantity).decimals;
}

function toDigits(quantity, value) {
    const decimals = decimalsShown(quantity, value);
    if (decimals === null) return String(Number(value.toPrecision(6)));

    // Rounding first turns "-0.0" into "0.0".
    return Number(value.toFixed(decimals)).toFixed(decimals);
}

export function formatValue(quantity, value) {
    return toDigits(quantity, value).replace('-', '−');
}

export function formatReading({ quantity, unit, lastValue }) {
    return lastValue === null ? 'No reading' : `${formatValue(quantity, lastValue)} ${unit}`;
}

export function formatRssi(rssi) {
    return `${rssi} dBm`.replace('-', '−');
}

export function outputLabel({ kind, index }) {
    return `${kind === 'dimmer' ? 'Dimmer' : 'Switch'} ${index}`;
}
