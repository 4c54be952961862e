import Notice from './Notice';

// `problem` is { title, text }. Draws nothing without one.
export default function ProblemNotice({ problem, actions }) {
    return problem ? (
        <Notice tone="danger" icon="alert-circle-outline" actions={actions} {...problem} />
    ) : null;
}
