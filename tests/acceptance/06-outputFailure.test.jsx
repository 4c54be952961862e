import { fireEvent, screen } from '@testing-library/react-native';
import { launchHomeWith, see } from '../support/screens';

test('a dimmer that is refused goes back to its level and shows a toast', async () => {
    const hall = { address: 1, name: 'Hall', outputs: [{ kind: 'dimmer', value: 20 }] };
    const { gateway } = await launchHomeWith([hall]);
    gateway.faults.set('output.set', 'refuse');

    const slider = screen.getByTestId('dimmer-slider', { includeHiddenElements: true });
    await fireEvent(slider, 'slidingComplete', 80);

    expect(await see('Dimmer 0 on Hall did not change')).toBeOnTheScreen();
    expect(screen.getByText('20%')).toBeVisible();
    expect(gateway.requestsFor('output.set')).toMatchObject([{ args: { value: 80 } }]);
});
