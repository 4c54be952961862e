import { array, assert, constantFrom, double, property } from 'fast-check';
import { timeMarks, valueMarks } from '../../../features/device/utils/axes';
import { formatValue } from '../../../utils/readings';

const anyValues = array(double({ min: -1e9, max: 1e9, noNaN: true }), { minLength: 1, maxLength: 3 });
const anyQuantity = constantFrom('temperature', 'co2', 'voltage', 'illuminance');
const forAnyReadings = (check) => assert(property(anyValues, anyQuantity, check), { seed: 1, numRuns: 500 });

test.each([
    ['an ordinary day', [19.2, 22.8], [19, 21, 23]],
    ['a flat line', [21.6], [21.4, 21.6, 21.8]],
    ['a frost', [-30, -12], [-30, -20, -10]],
    ['nothing but zero', [0], [0, 0.2, 0.4]],
])('the axis fits %s', (_, values, marks) => {
    expect(valueMarks(values, 'temperature')).toEqual(marks);
});

test('every value lies within the axis', () => {
    forAnyReadings((values, quantity) => {
        const [bottom, , top] = valueMarks(values, quantity);
        expect(values.filter((value) => value < bottom || value > top)).toEqual([]);
    });
});

test('no two labels of an axis read alike', () => {
    forAnyReadings((values, quantity) => {
        const labels = valueMarks(values, quantity).map((mark) => formatValue(quantity, mark));
        expect(new Set(labels).size).toBe(3);
    });
});

test('round hours are marked where they fall in the day', () => {
    const day = { since: new Date(2027, 0, 6, 15).getTime(), until: new Date(2027, 0, 7, 15).getTime() };

    expect(timeMarks(day)).toEqual([
        { label: '18:00', position: 3 / 24 },
        { label: '00:00', position: 9 / 24 },
        { label: '06:00', position: 15 / 24 },
        { label: 'Now', position: 1 },
    ]);
});
