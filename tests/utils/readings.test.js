import { formatValue } from '../../utils/readings';

test.each([
    ['temperature', 21.64, '21.6'],
    ['temperature', -30, '−30.0'],
    ['temperature', -0.01, '0.0'],
    ['voltage', 3.3, '3.30'],
    ['voltage', 231.4, '231'],
    ['illuminance', 0.1 + 0.2, '0.3'],
])('a %s of %d shows as %s', (quantity, value, shown) => {
    expect(formatValue(quantity, value)).toBe(shown);
});
