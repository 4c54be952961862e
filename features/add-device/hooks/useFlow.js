import { createContext, use } from 'react';

export const FlowContext = createContext(null);

// { flow, dispatch, close, leave }. flowState.js describes the first two.
export default function useFlow() {
    return use(FlowContext);
}
