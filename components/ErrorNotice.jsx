import { describeError } from '../services/errorMessages';
import ProblemNotice from './ProblemNotice';

// Draws nothing without an `error`.
export default function ErrorNotice({ error, actions }) {
    return <ProblemNotice problem={error && describeError(error)} actions={actions} />;
}
