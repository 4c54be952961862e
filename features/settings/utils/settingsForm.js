// The form's text, its rules, and the changes to the network's record that it stands for.
import {
    INTERVAL_SEC_RANGE,
    LOG_RETENTION_DAYS_RANGE,
    ONLINE_TIMEOUT_SEC_RANGE,
    RF_CHANNEL_RANGE,
    TX_POWER_RANGE,
} from '../../../constants/limits';
import { isInRange, parseWholeNumber, rangeProblem } from '../../../utils/numbers';

export const SETTING_RANGES = {
    intervalSec: INTERVAL_SEC_RANGE,
    onlineTimeoutSec: ONLINE_TIMEOUT_SEC_RANGE,
    rfChannel: RF_CHANNEL_RANGE,
    txPower: TX_POWER_RANGE,
    logRetentionDays: LOG_RETENTION_DAYS_RANGE,
};

const isBlank = (text) => text.trim() === '';

function convertNumbers(settings, convert) {
    const numbers = Object.keys(SETTING_RANGES).map((name) => [name, convert(settings[name])]);
    return { ...Object.fromEntries(numbers), loggingOn: settings.loggingOn };
}

export function toForm(record) {
    return convertNumbers(record, (number) => String(number ?? ''));
}

// The fields of a valid `form` that differ from `record`.
export function changesIn(form, record) {
    const settings = convertNumbers(form, (text) => (isBlank(text) ? null : parseWholeNumber(text)));
    return Object.fromEntries(Object.entries(settings).filter(([name, value]) => value !== record[name]));
}

// A blank timeout follows the interval.
function onlineTimeoutProblem(text, form) {
    if (isBlank(text)) return null;

    const intervalSec = parseWholeNumber(form.intervalSec);
    if (isInRange(intervalSec, INTERVAL_SEC_RANGE) && parseWholeNumber(text) <= intervalSec) {
        return `Make it longer than the ${intervalSec} s interval, or devices go offline between reads`;
    }
    return rangeProblem(text, ONLINE_TIMEOUT_SEC_RANGE);
}

// Returns why `text` cannot be the setting `name`, or null when it can.
export function settingProblem(name, text, form) {
    return name === 'onlineTimeoutSec'
        ? onlineTimeoutProblem(text, form)
        : rangeProblem(text, SETTING_RANGES[name]);
}
