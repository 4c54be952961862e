import { METHODS } from './methods';

// `start` is a key of METHODS. Anything else opens the summary.
export function initialFlow({ start, replacesId = null }) {
    const isMethod = Object.keys(METHODS).includes(start);
    return {
        // read, confirm, bond, summary, or queue: a look at the summary in the middle of a run.
        step: isMethod ? 'read' : 'summary',
        method: isMethod ? start : 'qr',
        // { hwId, key }, and only while it is being confirmed.
        code: null,
        // The label that was read last, which may still be in front of the phone.
        lastHwId: null,
        // The bond that the `bond` step shows.
        bondId: null,
        // The failed bond that is being tried again.
        retryId: null,
        replacesId,
        // Bond goes straight back to the reader.
        isInARow: false,
        // The camera's settings last from one label to the next.
        isTorchOn: false,
        zoomStep: 0,
    };
}

export function flowReducer(flow, event) {
    switch (event.type) {
        case 'methodChosen':
            return { ...flow, step: 'read', method: event.method, lastHwId: null };
        case 'cameraAdjusted':
            return { ...flow, ...event.settings };
        case 'codeRead':
            if (flow.step !== 'read') return flow;
            return { ...flow, step: 'confirm', code: event.code, lastHwId: event.code.hwId };
        case 'wentBack':
            return { ...flow, step: 'read', code: null };
        case 'bondQueued': {
            // With two buttons pressed, nobody could tell which device had answered.
            const readsOn = flow.isInARow && flow.method !== 'manual' && !flow.retryId;
            return {
                ...flow,
                step: readsOn ? 'read' : 'bond',
                bondId: event.id,
                code: null,
                retryId: null,
                replacesId: null,
            };
        }
        case 'nextWanted':
            return {
                ...flow,
                step: 'read',
                method: event.method,
                isInARow: flow.isInARow || event.isInARow,
                retryId: null,
                replacesId: null,
            };
        case 'retryWanted': {
            const { id, source, replacesId } = event.bond;
            return { ...flow, step: 'read', method: source, lastHwId: null, retryId: id, replacesId };
        }
        case 'bondOpened':
            return { ...flow, step: 'bond', bondId: event.id };
        case 'queueOpened':
            return { ...flow, step: 'queue' };
        case 'summaryOpened':
            return { ...flow, step: 'summary', code: null };
        default:
            throw new Error(`Unknown event: ${event.type}`);
    }
}
