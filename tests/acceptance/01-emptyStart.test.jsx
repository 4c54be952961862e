import { screen } from '@testing-library/react-native';
import { launch, see } from '../support/screens';

test('a fresh install shows the empty Networks list with Create and Connect', async () => {
    await launch();

    expect(await see('No networks yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create a network' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Connect to a network' })).toBeEnabled();
});
