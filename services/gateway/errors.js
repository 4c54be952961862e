// Why a gateway operation did not succeed. `kind` is one of:
//
//   unreachable       no socket could be opened
//   incompatible      something answered, but not in our protocol
//   differentGateway  another gateway answered at the saved host
//   offline           nothing was sent, because the link is down
//   withdrawn         nothing was sent, because the radio stayed busy
//   changing          nothing was sent, because the gateway is in the middle of another change
//   refused           the gateway said no; `code` says why
//   timeout           sent, but not answered in time
//   dropped           sent, but the link went down before the answer
//   malformed         sent, but the answer could not be read
//   notCarriedOut     the answer was lost, and the gateway then showed that nothing had changed
//
// `symptom` is what was seen of something that is at the host, yet unreachable (silent) or incompatible
// (webServer, hungUp or foreignReply).
export class GatewayError extends Error {
    constructor(kind, { code = null, gatewayText = null, symptom = null } = {}) {
        super(code ? `${kind}: ${code}` : kind);
        this.name = 'GatewayError';
        this.kind = kind;
        this.code = code;
        this.gatewayText = gatewayText;
        this.symptom = symptom;
    }

    // The gateway may or may not have carried the command out.
    get outcomeUnknown() {
        return ['timeout', 'dropped', 'malformed'].includes(this.kind);
    }
}

export const REFUSAL_CODES = [
    'address_in_use',
    'already_bonded',
    'bond_failed',
    'busy',
    'invalid_request',
    'node_unreachable',
    'not_bonded',
    'not_empty',
    'wrong_device',
];
