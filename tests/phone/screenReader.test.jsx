import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { eventually, launchHomeWith, see, tap, type } from '../support/screens';

const HALL = { address: 1, name: 'Hall', sensors: [{ quantity: 'temperature', value: 21.6 }] };

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a sensor that is read by hand has its value spoken', async () => {
    await launchHomeWith([HALL]);
    await tap(/Hall/);

    await tap('Read');

    await eventually(() => expect(spoken()).toContain('21.6 °C'));
});

test('a new name is spoken once it is saved', async () => {
    await launchHomeWith([HALL]);
    await tap(/Hall/);
    await tap('Rename');
    await type('Name', 'Loft');

    await tap('Save');

    await eventually(() => expect(spoken()).toContain('Renamed to Loft'));
});

test("Home's notices are not spoken from under another screen", async () => {
    const { gateway } = await launchHomeWith([HALL]);
    await tap('Addresses');

    await act(() => gateway.stop());
    await see(/^Renumbering needs the gateway/);

    expect(spoken()).not.toContainEqual(expect.stringMatching(/^Values as of/));
});

test('a field that is wrong gives the reason when it is reached', async () => {
    await launchHomeWith([HALL]);
    await tap(/Hall/);
    await tap('Renumber');

    await type('New address', '240');

    expect(screen.getByLabelText('New address')).toHaveProp(
        'accessibilityHint',
        expect.stringContaining('239'),
    );
});
