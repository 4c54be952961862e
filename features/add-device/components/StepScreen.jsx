import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import BackButton from '../../../components/BackButton';
import ConfirmSheet from '../../../components/ConfirmSheet';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import useFlow from '../hooks/useFlow';
import TapShield from './TapShield';

function useSystemBack(onBack) {
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isFocused || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isFocused]);
}

// The frame of each step. Its corner button and Android's back button call `onBack`, or else close the flow.
// `unsaved` names typed text that would be lost, and makes them ask first.
export default function StepScreen({ onBack, unsaved, children, ...screenProps }) {
    const { flow, close, leave } = useFlow();
    const [isAsking, setIsAsking] = useState(false);

    const exit = onBack ?? (flow.step === 'summary' ? leave : close);
    useSystemBack(requestExit);

    function requestExit() {
        Keyboard.dismiss();
        if (unsaved) setIsAsking(true);
        else exit();
    }

    function discard() {
        setIsAsking(false);
        exit();
    }

    const corner = onBack ? (
        <BackButton onPress={requestExit} />
    ) : (
        <IconButton icon="close" label="Close" onPress={requestExit} />
    );

    return (
        <>
            <Screen left={corner} {...screenProps}>
                {children}
            </Screen>
            <TapShield />
            {isAsking && (
                <ConfirmSheet
                    title={`Discard ${unsaved}?`}
                    text="This device has not been bonded yet."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={discard}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
