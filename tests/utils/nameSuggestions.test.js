import { nextName } from '../../utils/nameSuggestions';

test.each([
    ['Desk 09', 'Desk 10'],
    ['Desk 001', 'Desk 002'],
    ['Desk 99', 'Desk 100'],
    ['Floor 2 desk 7 (window)', 'Floor 2 desk 8 (window)'],
    ['Hall', 'Hall 2'],
    ['Room 4 CO2', 'Room 5 CO2'],
    ['', ''],
    ['x'.repeat(40), ''],
])('"%s" is followed by "%s"', (previous, next) => {
    expect(nextName(previous, [])).toBe(next);
});

test('counting on skips names that are taken', () => {
    expect(nextName('Desk 1', [{ name: 'DESK 2' }])).toBe('Desk 3');
});
