import { useRouter } from 'expo-router';

// A screen that was opened by a link has nothing behind it.
export default function useGoBack() {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
