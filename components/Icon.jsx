import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { palette } from '../constants/theme';

export default function Icon({ name, size = 20, color = 'ink' }) {
    return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
