import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { spacing } from '../constants/theme';
import useKeyboardHeight from '../hooks/useKeyboardHeight';

const ROOM_FOR_NOTE = spacing.xxl;

// Keeps the focused field in sight when the keyboard leaves less room, which iOS does not do by itself.
export default function FormScrollView({
    as: Scroller = ScrollView,
    ref,
    onLayout,
    onScroll,
    ...scrollProps
}) {
    const scroller = useRef(null);
    const offset = useRef(0);
    const [height, setHeight] = useState(0);
    const isKeyboardUp = useKeyboardHeight() > 0;
    useImperativeHandle(ref, () => scroller.current);

    useEffect(() => {
        if (!isKeyboardUp) return;
        const field = TextInput.State.currentlyFocusedInput();
        field?.measureLayout(scroller.current.getInnerViewRef(), (left, top, width, fieldHeight) => {
            const leastOffset = top + fieldHeight + ROOM_FOR_NOTE - height;
            if (leastOffset > offset.current) scroller.current.scrollTo({ y: leastOffset });
        });
    }, [isKeyboardUp, height]);

    function handleLayout(event) {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
    }

    function handleScroll(event) {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
    }

    return (
        <Scroller
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={handleLayout}
            onScroll={handleScroll}
            {...scrollProps}
        />
    );
}
