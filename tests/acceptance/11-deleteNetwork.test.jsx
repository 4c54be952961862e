import { nodesAt } from '../support/joining';
import { askToDelete } from '../support/joiningScreens';
import { launchHomeWith, see, tap } from '../support/screens';

test('deleting the only network empties the list, and the gateway keeps its bonds', async () => {
    const { gateway } = await launchHomeWith(nodesAt(1, 2));
    await tap('Networks');

    await askToDelete('Riverside Office');
    await tap('Delete from this phone');

    expect(await see('No networks yet')).toBeVisible();
    expect(gateway.mesh.nodes()).toMatchObject(nodesAt(1, 2));
});
