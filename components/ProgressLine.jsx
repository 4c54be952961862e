import { StyleSheet, View } from 'react-native';
import { palette, progressGradient, radii } from '../constants/theme';
import Gradient from './Gradient';

export default function ProgressLine({ label, done, total }) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            style={styles.track}
        >
            <View style={{ width: `${total === 0 ? 0 : (100 * done) / total}%` }}>
                <Gradient colors={progressGradient} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', height: 6, borderRadius: radii.round, backgroundColor: palette.track },
});
