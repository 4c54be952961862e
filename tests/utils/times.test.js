import { formatAge, formatAsOf, formatToTheSecond } from '../../utils/times';

const at = (text) => new Date(text).getTime();
const NOW = at('2027-03-20T14:02:30');

test.each([
    ['2027-03-20T14:02:00', 'just now'],
    ['2027-03-20T13:36:00', '26 min ago'],
    ['2027-03-20T11:00:00', '3 h ago'],
    ['2027-03-19T09:00:00', 'yesterday'],
    ['2027-03-12T09:00:00', '12 Mar'],
    ['2026-03-12T09:00:00', '12 Mar 2026'],
])('%s was "%s"', (time, age) => {
    expect(formatAge(at(time), NOW)).toBe(age);
});

test.each([
    ['2027-03-20T09:05:00', 'as of 09:05'],
    ['2027-03-12T09:05:00', 'as of 12 Mar, 09:05'],
])('a value from %s is "%s"', (time, words) => {
    expect(formatAsOf(at(time), NOW)).toBe(words);
});

test.each([
    ['2027-03-20T09:05:07', '09:05:07'],
    ['2027-03-12T09:05:07', '12 Mar, 09:05:07'],
])('a log entry from %s shows "%s"', (time, words) => {
    expect(formatToTheSecond(at(time), NOW)).toBe(words);
});
