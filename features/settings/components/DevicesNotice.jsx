import { useState } from 'react';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import ThemedText from '../../../components/ThemedText';
import DeviceNames from './DeviceNames';

const MOST_NAMED = 2;

// A warning about `devices`. It names the first few, and opens to all of them with the `advice`.
export default function DevicesNotice({ title, advice, devices }) {
    const [isOpen, setIsOpen] = useState(false);
    const names = devices
        .slice(0, MOST_NAMED)
        .map((device) => device.name)
        .join(', ');
    const rest = devices.length > MOST_NAMED ? ` and ${devices.length - MOST_NAMED} more` : '';

    return (
        <>
            <Notice
                title={title}
                text={`No answer from ${names}${rest}.`}
                actions={[{ label: 'Details', onPress: () => setIsOpen(true) }]}
            />
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
                    <ThemedText color="inkSoft">{advice}</ThemedText>
                    <DeviceNames devices={devices} />
                </Sheet>
            )}
        </>
    );
}
