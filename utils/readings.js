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

function toDigits(quantity, value) {
    const { decimals } = describeQuantity(quantity);
    if (decimals === null) return String(Number(value.toPrecision(6)));

    const shown = quantity === 'voltage' && Math.abs(value) >= 100 ? 0 : decimals;
    // Rounding first turns "-0.0" into "0.0".
    return Number(value.toFixed(shown)).toFixed(shown);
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
