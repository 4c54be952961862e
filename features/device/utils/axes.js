import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { decimalsShown } from '../../../utils/readings';
import { formatClock } from '../../../utils/times';

// The chart library puts its labels at such steps too.
const ROUND_FACTORS = [1, 2, 5, 10, 20];
const DECIMALS_OF_UNKNOWN_QUANTITY = 4;
const HOURS_BETWEEN_MARKS = 6;
// Any later, and a time would run into "Now".
const LAST_MARK_POSITION = 0.82;

// Three round values, evenly spaced and lowest first, that have all of `values` between them.
export function valueMarks(values, quantity) {
    const lowest = Math.min(...values);
    const highest = Math.max(...values);
    const size = Math.max(-lowest, highest);

    // The axis is four units tall. A unit finer than the labels' last digit would make them all alike.
    const lastDigit = 10 ** -(decimalsShown(quantity, size) ?? DECIMALS_OF_UNKNOWN_QUANTITY);
    const smallestUnit = Math.max((highest - lowest) / 4, lastDigit, size / 1000);
    const power = 10 ** Math.floor(Math.log10(smallestUnit));

    const axes = ROUND_FACTORS.map((factor) => {
        const unit = factor * power;
        const centred = Math.round((lowest + highest) / 2 / unit) - 2;
        const bottom = lowest >= 0 ? Math.max(centred, 0) : centred;
        return [0, 2, 4].map((units) => Number(((bottom + units) * unit).toPrecision(12)));
    });
    return axes.find((marks) => marks[0] <= lowest && marks[2] >= highest) ?? [lowest, 0, highest];
}

// Midnight, 06:00, noon and 18:00, then "Now". `position` runs from 0 at `since` to 1 at `until`.
export function timeMarks({ since, until }) {
    const hours = eachHourOfInterval({ start: since, end: until })
        .filter((hour) => hour.getHours() % HOURS_BETWEEN_MARKS === 0)
        .map((hour) => ({ label: formatClock(hour), position: (hour - since) / (until - since) }))
        .filter(({ position }) => position >= 0 && position <= LAST_MARK_POSITION);
    return [...hours, { label: 'Now', position: 1 }];
}
