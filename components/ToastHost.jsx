import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { spacing } from '../constants/theme';
import { useApp } from '../hooks/useApp';
import useKeyboardHeight from '../hooks/useKeyboardHeight';
import Toast from './Toast';

const SHOWN_FOR_MS = 6000;
const ABOVE_PINNED_BUTTON = 92;

export default function ToastHost() {
    const { toasts } = useApp();
    const toast = useStore(toasts.store, (state) => state.toast);
    const insets = useSafeAreaInsets();
    const clearance = Math.max(ABOVE_PINNED_BUTTON, useKeyboardHeight() + spacing.md);

    useEffect(() => {
        if (!toast) return undefined;
        const timer = setTimeout(toasts.hide, SHOWN_FOR_MS);
        return () => clearTimeout(timer);
    }, [toast, toasts]);

    return (
        <View style={[styles.host, { bottom: insets.bottom + clearance }]}>
            {toast && <Toast {...toast} />}
        </View>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
