import { ActivityIndicator, View } from 'react-native';
import { palette } from '../constants/theme';

// Without a `label` it is left to the words beside it. A phone's ActivityIndicator ignores aria props.
export default function Spinner({ color = 'accent', label }) {
    return (
        <View accessible={Boolean(label)} aria-label={label} aria-hidden={!label}>
            <ActivityIndicator size="small" color={palette[color]} />
        </View>
    );
}
