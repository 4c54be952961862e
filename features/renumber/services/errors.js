import { describeError } from '../../../services/errorMessages';

// An obstacle that the phone found by itself. Unlike a gateway's refusal, it can name the devices concerned.
export class RenumberError extends Error {
    constructor({ title, text }) {
        super(title);
        this.name = 'RenumberError';
        this.description = { title, text };
    }
}

export function describeRenumberError(error) {
    return error instanceof RenumberError ? error.description : describeError(error);
}
