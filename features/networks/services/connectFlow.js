import { createStore } from 'zustand/vanilla';
import { visitGateway } from '../../../services/gateway/visit';
import { givenName } from '../utils/networkNames';
import { prepareGateway } from './prepareGateway';
import { findSavedNetwork, saveAndOpen } from './savedNetworks';

const idleOn = (step) => ({ step, activity: null, error: null });
const isEmpty = (status) => status.nodes.length === 0;
const offerFor = (status) => idleOn(isEmpty(status) ? 'empty' : 'inUse');

// Takes the user from a host and port to an open network. `intent` is 'join' or 'create'.
export function createConnectFlow(app, intent) {
    const { appState, haptics, openSocket } = app.adapters;
    const store = createStore(() => ({
        // form, failed, empty (the gateway has no devices), inUse (Create met one that has) or opened
        step: 'form',
        // What is under way on that step: connecting, creating, checking, opening or null.
        activity: null,
        error: null,
        // { host, port, name }, as the user gave them.
        details: null,
        // The gateway's answer, and its network if this phone has it.
        status: null,
        saved: null,
    }));
    let attempt = null;

    // Runs `task` in place of any other. Once it has been replaced or cancelled, its `show` does nothing.
    async function run(activity, task, { stepOnFailure = store.getState().step } = {}) {
        attempt?.abort();
        attempt = new AbortController();
        const { signal } = attempt;
        function show(state) {
            if (!signal.aborted) store.setState(state);
        }

        show({ activity });
        try {
            await task({ signal, show });
        } catch (error) {
            if (!signal.aborted) haptics.error();
            show({ ...idleOn(stepOnFailure), error });
        }
    }

    async function askGateway({ signal, show }) {
        const status = await visitGateway(openSocket, store.getState().details, signal);
        const answer = { status, saved: await findSavedNetwork(app, status) };
        show(answer);
        return answer;
    }

    async function open(name, status, { signal, show }) {
        if (signal.aborted) return;
        show({ activity: 'opening' });
        await saveAndOpen(app, { ...store.getState().details, name }, status);
        haptics.success();
        // The network has been saved, so a cancel in the meantime came too late.
        store.setState(idleOn('opened'));
    }

    // A saved network keeps its name: the typed one may have been meant for another gateway.
    function openAsItIs(typedName, running) {
        const { saved, status } = store.getState();
        return open((saved && givenName(saved)) || typedName, status, running);
    }

    function connect(details) {
        async function task(running) {
            const { status, saved } = await askGateway(running);
            const needsChoice = intent === 'create' || (isEmpty(status) && !saved);
            if (needsChoice) running.show(offerFor(status));
            else await openAsItIs(details.name, running);
        }
        store.setState({ details });
        return run('connecting', task, { stepOnFailure: 'failed' });
    }

    function create({ name, rfChannel, txPower }) {
        const { details, status } = store.getState();
        return run('creating', async (running) => {
            try {
                const prepared = await prepareGateway(openSocket, {
                    endpoint: details,
                    gatewayId: status.gatewayId,
                    radio: { rfChannel, txPower },
                    signal: running.signal,
                    onChecking: () => running.show({ activity: 'checking' }),
                });
                await open(name, prepared, running);
            } catch (error) {
                if (error.code !== 'not_empty') throw error;
                const answer = await askGateway(running);
                running.show(offerFor(answer.status));
            }
        });
    }

    const join = (name) => run('opening', (running) => openAsItIs(name, running));

    // iOS fails or stalls a connection while its Local Network prompt is up, and then makes the app
    // active again. So does a return from Settings, where the cause may just have been put right.
    function retryIfOutOfReach() {
        const { step, activity, error, details } = store.getState();
        const wasUnreachable = step === 'failed' && !activity && error.kind === 'unreachable';
        if (activity === 'connecting' || wasUnreachable) connect(details);
    }

    // A second tap does nothing.
    const whenIdle = (action) => async (input) => {
        if (!store.getState().activity) await action(input);
    };

    return {
        store,
        connect: whenIdle(connect),
        create: whenIdle(create),
        join: whenIdle(join),

        backToForm() {
            attempt?.abort();
            store.setState(idleOn('form'));
        },

        // Call when the screen appears, and call the result when it goes.
        attach() {
            const stopListening = appState.onActive(retryIfOutOfReach);
            return () => {
                stopListening();
                attempt?.abort();
            };
        },
    };
}
