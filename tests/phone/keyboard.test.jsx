import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Keyboard, StyleSheet, TextInput } from 'react-native';
import FormScrollView from '../../components/FormScrollView';
import { launchHomeWith, see, tap } from '../support/screens';

const KEYBOARD = { screenX: 0, screenY: 544, width: 390, height: 300 };
const HALL = { address: 1, outputs: [{ kind: 'switch' }] };

const raiseKeyboard = () =>
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: KEYBOARD }));

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

// A form of which 200 points are in sight, with a field 50 high at `top`. Gives the form's `scrollTo`.
async function focusFieldAt(top) {
    const measureLayout = (content, report) => report(0, top, 300, 50);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });
    const form = createRef();
    await render(<FormScrollView ref={form} testID="form" />);
    await fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 200 } } });
    return form.current.scrollTo.mockClear();
}

test('a field under the keyboard scrolls into sight, with room for its note', async () => {
    const scrollTo = await focusFieldAt(400);

    await raiseKeyboard();

    expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

test('a field above the keyboard stays where it is', async () => {
    const scrollTo = await focusFieldAt(40);

    await raiseKeyboard();

    expect(scrollTo).not.toHaveBeenCalled();
});

test('a sheet lowers the keyboard as it opens', async () => {
    await launchHomeWith([HALL]);
    await raiseKeyboard();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await tap('Add device');
    await see('Scan QR');

    expect(dismiss).toHaveBeenCalled();
});

test('a toast shows above the keyboard', async () => {
    const { gateway } = await launchHomeWith([HALL]);
    gateway.faults.set('output.set', 'refuse');
    await raiseKeyboard();

    await tap('Switch 0', { role: 'switch' });
    await see(/did not change/);

    const [toast] = screen.container.queryAll(({ props }) => props.role === 'alert');
    expect(StyleSheet.flatten(toast.parent.props.style).bottom).toBeGreaterThan(KEYBOARD.height);
});
