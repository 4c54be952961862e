import seedrandom from 'seedrandom';

// The same seed always gives the same building.
export function createRandom(seed) {
    const fraction = seedrandom(String(seed));
    const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
    return {
        fraction,
        between,
        pick: (items) => items[between(0, items.length - 1)],
        shuffled: (items) =>
            items
                .map((item) => ({ item, place: fraction() }))
                .sort((first, second) => first.place - second.place)
                .map(({ item }) => item),
        hex: (length) => Array.from({ length }, () => between(0, 15).toString(16).toUpperCase()).join(''),
    };
}
