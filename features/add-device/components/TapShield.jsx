import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

// Steps follow each other at once, with their buttons in the same places. This covers a new step for a
// moment, so that a tap meant for the last one cannot bond, skip or leave.
export default function TapShield() {
    const [isUp, setIsUp] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    // A phone leaves out a view that draws nothing, unless it is told not to.
    return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
