import { useController } from 'react-hook-form';
import TextField from './TextField';

// A TextField in a react-hook-form. `findProblem(text, allValues)` returns why the text is wrong, or null.
export default function FormField({ control, name, findProblem, ...fieldProps }) {
    const rules = { validate: (text, values) => findProblem?.(text, values) ?? true };
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name, rules });

    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            problem={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
