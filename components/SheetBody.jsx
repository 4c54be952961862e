import { StyleSheet } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import FormScrollView from './FormScrollView';

// The sheet library's own ScrollView shares a drag with the sheet through `simultaneousHandlers`. Since
// Gesture Handler 3 only the legacy view takes that prop, and without it the sheet would win every drag.
export default function SheetBody(scrollProps) {
    const handlers = useScrollHandlers();
    return (
        <FormScrollView
            as={LegacyScrollView}
            bounces={false}
            style={styles.body}
            {...handlers}
            {...scrollProps}
        />
    );
}

const styles = StyleSheet.create({
    body: { flexGrow: 0, flexShrink: 1 },
});
