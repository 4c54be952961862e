import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

function formatDay(time, now) {
    return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

// "just now", "5 min ago", "3 h ago", "yesterday", then the date.
export function formatAge(time, now) {
    const minutes = differenceInMinutes(now, time);
    const hours = differenceInHours(now, time);
    if (minutes < 1) return 'just now';
    if (hours < 1) return `${minutes} min ago`;
    if (hours < 24) return `${hours} h ago`;
    return differenceInCalendarDays(now, time) === 1 ? 'yesterday' : formatDay(time, now);
}

export function formatClock(time) {
    return format(time, 'HH:mm');
}

// "14:02:07", with the date when it is not today's.
export function formatToTheSecond(time, now) {
    const clock = format(time, 'HH:mm:ss');
    return isSameDay(time, now) ? clock : `${formatDay(time, now)}, ${clock}`;
}

// "2027-03-20 14:02:07.125 +01:00", for comparing with a gateway's own log.
export function formatTimestamp(time) {
    return format(time, 'yyyy-MM-dd HH:mm:ss.SSS xxx');
}

// "as of 14:02", with the date when it is not today's.
export function formatAsOf(time, now) {
    const clock = formatClock(time);
    return isSameDay(time, now) ? `as of ${clock}` : `as of ${formatDay(time, now)}, ${clock}`;
}
