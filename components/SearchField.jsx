import { StyleSheet, TextInput } from 'react-native';
import { fonts, maxTextScale, palette, radii, sizes, spacing } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

export default function SearchField({ label = 'Search name, address or ID', value, onChangeText }) {
    return (
        <Row gap={spacing.sm} style={styles.box}>
            <Icon name="magnify" color="inkMuted" />
            <TextInput
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                keyboardAppearance="dark"
                maxFontSizeMultiplier={maxTextScale.field}
                placeholderTextColor={palette.inkMuted}
                selectionColor={palette.accent}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="close"
                    label="Clear search"
                    color="inkSoft"
                    style={styles.clear}
                    onPress={() => onChangeText('')}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    box: {
        paddingLeft: spacing.lg,
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: palette.divider,
        backgroundColor: palette.card,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touch,
        outlineStyle: 'solid',
        outlineWidth: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: palette.ink,
    },
    clear: { backgroundColor: palette.card },
});
