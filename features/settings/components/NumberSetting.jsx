import FormField from '../../../components/FormField';
import { SETTING_RANGES, settingProblem } from '../utils/settingsForm';

export default function NumberSetting({ name, ...fieldProps }) {
    const { min, max } = SETTING_RANGES[name];
    return (
        <FormField
            name={name}
            keyboardType="number-pad"
            selectTextOnFocus
            suffix={`${min}–${max}`}
            findProblem={(text, form) => settingProblem(name, text, form)}
            {...fieldProps}
        />
    );
}
