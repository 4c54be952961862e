import { StyleSheet, View } from 'react-native';
import useHasJustAppeared from '../../../hooks/useHasJustAppeared';

// Steps follow each other at once, with their buttons in the same places. This covers a new step for a
// moment, so that a tap meant for the last one cannot bond, skip or leave.
export default function TapShield() {
    // A phone leaves out a view that draws nothing, unless it is told not to.
    return useHasJustAppeared() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
