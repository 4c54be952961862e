import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { parseWholeNumber } from '../../../utils/numbers';
import { readTypedHost, typedHostProblem } from '../utils/typedHost';

// The form behind NetworkFields.
export default function useNetworkForm(initial) {
    const { clearErrors, control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
        defaultValues: { host: initial.host, port: String(initial.port), name: initial.name },
    });

    // `isTyped` values are the user's own words, which are not given up without a question.
    function fill(values, { isTyped = false } = {}) {
        for (const [field, value] of Object.entries(values)) {
            setValue(field, String(value), { shouldValidate: true, shouldDirty: isTyped });
        }
    }

    // Shows what was understood of a pasted address, with its port moved to the port field.
    function tidyHost() {
        if (typedHostProblem(getValues('host'))) return;
        const { host, port } = readTypedHost(getValues('host'));
        fill(port === undefined ? { host } : { host, port });
    }

    return {
        control,
        isDirty: formState.isDirty,
        clearProblem: clearErrors,
        fill,
        tidyHost,

        // Resolves with the port, or with null after showing what is wrong with it.
        async readPort() {
            tidyHost();
            return (await trigger('port', { shouldFocus: true }))
                ? parseWholeNumber(getValues('port'))
                : null;
        },

        // Calls `onValid({ host, port, name })`, or shows what is wrong.
        submit(onValid) {
            tidyHost();
            handleSubmit(({ host, port, name }) => {
                Keyboard.dismiss();
                onValid({ host, port: parseWholeNumber(port), name });
            })();
        },
    };
}
