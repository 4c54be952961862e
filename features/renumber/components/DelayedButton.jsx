import { useEffect, useState } from 'react';
import PillButton from '../../../components/PillButton';

const DOUBLE_TAP_MS = 500;

// A PillButton that appears where another was just tapped. It sits out the second half of a double tap.
export default function DelayedButton({ disabled, ...buttonProps }) {
    const [isNew, setIsNew] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return <PillButton disabled={disabled || isNew} {...buttonProps} />;
}
