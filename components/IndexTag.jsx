import { StyleSheet } from 'react-native';
import { radii } from '../constants/theme';
import NumberTag from './NumberTag';

// `tone` is 'old' or 'new'.
export default function IndexTag({ index, tone = 'old' }) {
    return (
        <NumberTag
            number={index}
            label={`Index ${index}`}
            tone={tone}
            type="bodyStrong"
            style={styles.circle}
        />
    );
}

const styles = StyleSheet.create({
    circle: { minWidth: 32, minHeight: 32, borderRadius: radii.round },
});
