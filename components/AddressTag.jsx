import { StyleSheet } from 'react-native';
import { radii } from '../constants/theme';
import NumberTag from './NumberTag';

// `tone` is 'current', 'old' or 'new'.
export default function AddressTag({ address, tone = 'current' }) {
    const label = address === null ? 'No address' : `Address ${address}`;
    return <NumberTag number={address ?? '–'} label={label} tone={tone} type="label" style={styles.square} />;
}

const styles = StyleSheet.create({
    square: { minWidth: 40, minHeight: 40, borderRadius: radii.tag },
});
