import { Text } from 'react-native';
import { palette, typeScale } from '../constants/theme';

// Part of a ThemedText's line. It sets no line height, as Android would give that to the whole line.
export default function InlineText({ type, color, children }) {
    const { fontFamily, fontSize } = typeScale[type];
    return <Text style={{ fontFamily, fontSize, letterSpacing: 0, color: palette[color] }}>{children}</Text>;
}
