import { closeGapsDraft, numberFromDraft, resumeDraft } from '../../../features/renumber/utils/drafts';

const device = (address, name = `Room ${address}`) => ({ address, name, hwId: name });
const targetsIn = (draft) => draft.targets.map(({ target }) => target);
const namesIn = (draft) => draft.targets.map(({ hwId }) => hwId);

test('closing gaps packs the selection against the device below it', () => {
    const selected = [device(15), device(9), device(12)];

    const draft = closeGapsDraft(selected, [device(2), device(7), ...selected]);

    expect(draft.targets).toEqual([
        { hwId: 'Room 9', target: 8 },
        { hwId: 'Room 12', target: 9 },
        { hwId: 'Room 15', target: 10 },
    ]);
});

test('closing the gaps of a whole network starts at 1', () => {
    const devices = [device(4), device(239)];

    expect(targetsIn(closeGapsDraft(devices, devices))).toEqual([1, 2]);
});

test('closing gaps steps over a device that is not selected', () => {
    const selected = [device(1), device(5)];

    expect(targetsIn(closeGapsDraft(selected, [...selected, device(2)]))).toEqual([1, 3]);
});

test.each([
    ['address', ['Room 10', 'Étage', 'room 2']],
    ['name', ['Étage', 'room 2', 'Room 10']],
    ['selection', ['room 2', 'Room 10', 'Étage']],
])('numbering can go in the order of %s', (order, names) => {
    const selected = [device(3, 'room 2'), device(1, 'Room 10'), device(2, 'Étage')];

    const draft = numberFromDraft(selected, 20, order);

    expect(namesIn(draft)).toEqual(names);
    expect(targetsIn(draft)).toEqual([20, 21, 22]);
});

test('resuming leaves out a device that has been unbonded since', () => {
    const entries = [
        { hwId: 'Room 1', origin: 1, target: 11 },
        { hwId: 'Room 2', origin: 2, target: 12 },
    ];

    expect(namesIn(resumeDraft(entries, [device(2)]))).toEqual(['Room 2']);
});
