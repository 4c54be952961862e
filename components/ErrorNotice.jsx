import { describeError } from '../services/errorMessages';
import Notice from './Notice';

// Draws nothing without an `error`.
export default function ErrorNotice({ error, actions }) {
    return error ? (
        <Notice tone="danger" icon="alert-circle-outline" actions={actions} {...describeError(error)} />
    ) : null;
}
