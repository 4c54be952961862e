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

// "as of 14:02", with the date when it is not today's.
export function formatAsOf(time, now) {
    const clock = format(time, 'HH:mm');
    return isSameDay(time, now) ? `as of ${clock}` : `as of ${formatDay(time, now)}, ${clock}`;
}
