import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setRenumberDraft } from '../../../services/network/renumberDraft';
import { eventually, launchHomeWith, see } from '../../support/screens';
import { draftOf, roomsAt } from './support';

export const button = (name) => screen.getByRole('button', { name });
export const seeLabel = (label, options) => eventually(() => screen.getByLabelText(label), options);

export async function goOffline(gateway) {
    await act(() => gateway.stop());
    await see(/^Renumbering needs the gateway/);
}

// Opens the preview of `moves` the way another feature would.
export async function launchPlan(nodes, moves) {
    const world = await launchHomeWith(nodes);
    setRenumberDraft(world.network, draftOf(world.network, moves));
    await act(() => router.navigate('/plan'));
    return world;
}

export const launchSwap = () => launchPlan(roomsAt(1, 2), { 1: 2, 2: 1 });
