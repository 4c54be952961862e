import PillButton from '../../../components/PillButton';
import useHasJustAppeared from '../../../hooks/useHasJustAppeared';

// A PillButton that appears where another was just tapped. It sits out the second half of a double tap.
export default function DelayedButton({ disabled, ...buttonProps }) {
    const hasJustAppeared = useHasJustAppeared();
    return <PillButton disabled={disabled || hasJustAppeared} {...buttonProps} />;
}
