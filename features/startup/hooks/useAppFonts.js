import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

// True once there is nothing left to wait for. If the fonts fail, the system's own will do.
export default function useAppFonts() {
    const [loaded, error] = useFonts({
        SpaceGrotesk_400Regular,
        SpaceGrotesk_500Medium,
        SpaceGrotesk_600SemiBold,
        SpaceGrotesk_700Bold,
        GeistMono_400Regular,
        ...MaterialCommunityIcons.font,
    });
    return loaded || Boolean(error);
}
