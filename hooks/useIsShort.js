import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export default function useIsShort() {
    return useWindowDimensions().height < sizes.tallScreen;
}
