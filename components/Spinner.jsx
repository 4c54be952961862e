import { ActivityIndicator } from 'react-native';
import { palette } from '../constants/theme';

// Without a `label` it is left to the words beside it.
export default function Spinner({ color = 'accent', label }) {
    return (
        <ActivityIndicator
            size="small"
            color={palette[color]}
            accessible={Boolean(label)}
            aria-label={label}
            aria-hidden={!label}
        />
    );
}
