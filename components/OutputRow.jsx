import { useState } from 'react';
import { View } from 'react-native';
import { MAX_DIMMER_LEVEL } from '../constants/limits';
import { maxTextScale, spacing } from '../constants/theme';
import { useApp } from '../hooks/useApp';
import { useIsConnected, useNetwork, useNetworkState } from '../hooks/useNetwork';
import { setOutput } from '../services/network/outputs';
import { isBonded } from '../utils/devices';
import { outputLabel } from '../utils/readings';
import DimmerSlider from './DimmerSlider';
import Fill from './Fill';
import Icon from './Icon';
import Row from './Row';
import Spinner from './Spinner';
import ThemedText from './ThemedText';
import Toggle from './Toggle';

export default function OutputRow({ device, output }) {
    const { adapters, toasts } = useApp();
    const network = useNetwork();
    const disabled = !useIsConnected() || !isBonded(device);
    const pendingValue = useNetworkState((state) => state.pendingOutputs[output.id]);
    const [draggedValue, setDraggedValue] = useState(null);

    const label = outputLabel(output);
    const isDimmer = output.kind === 'dimmer';
    const isPending = pendingValue !== undefined;
    const value = draggedValue ?? pendingValue ?? output.value;
    const onValue = isDimmer ? (output.lastLevel ?? MAX_DIMMER_LEVEL) : 1;
    const onText = isDimmer ? `${value}%` : 'On';

    function send(newValue) {
        setOutput(network, output, newValue).catch((error) => {
            const outcome = error.outcomeUnknown ? 'was not confirmed' : 'did not change';
            toasts.showError(error, `${label} on ${device.name} ${outcome}`);
        });
    }

    function release(level) {
        adapters.haptics.light();
        setDraggedValue(null);
        send(level);
    }

    return (
        <View>
            <Row gap={spacing.sm}>
                <Icon name={isDimmer ? 'white-balance-sunny' : 'power'} size={16} color="inkMuted" />
                <Fill>
                    <ThemedText color={disabled ? 'inkSoft' : 'ink'}>{label}</ThemedText>
                </Fill>
                {isPending && <Spinner label="Sending" />}
                <ThemedText type="note" color="inkSoft" tabular maxFontSizeMultiplier={maxTextScale.tight}>
                    {value > 0 ? onText : 'Off'}
                </ThemedText>
                <Toggle
                    label={label}
                    value={value > 0}
                    disabled={disabled}
                    busy={isPending}
                    onChange={(isOn) => send(isOn ? onValue : 0)}
                />
            </Row>
            {isDimmer && (
                <DimmerSlider
                    label={`${label} level`}
                    level={value}
                    disabled={disabled}
                    busy={isPending}
                    onGrab={() => setDraggedValue(value)}
                    onDrag={(level) => setDraggedValue((dragged) => (dragged === null ? null : level))}
                    onRelease={release}
                />
            )}
        </View>
    );
}
