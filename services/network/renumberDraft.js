import { createStore } from 'zustand/vanilla';
import { perNetwork } from './perNetwork';

// The renumbering that the plan's screen previews. Nothing is stored or sent until the user starts it.
export const renumberDraftOf = perNetwork(() => createStore(() => ({ draft: null })));

// `targets` holds { hwId, target }. Call this, then open the route /plan.
// `settlesUnfinished` marks a draft that resumes an unfinished renumbering, or puts it back.
export function setRenumberDraft(network, { title, targets, settlesUnfinished }) {
    renumberDraftOf(network).setState({ draft: { title, targets, settlesUnfinished } });
}
