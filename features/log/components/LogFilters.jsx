import { useState } from 'react';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Segments from '../../../components/Segments';
import ThemedText from '../../../components/ThemedText';
import Toggle from '../../../components/Toggle';
import { spacing } from '../../../constants/theme';
import useDeviceName from '../hooks/useDeviceName';
import { DIRECTIONS } from '../utils/entryWords';
import DeviceFilterSheet from './DeviceFilterSheet';

const DIRECTION_OPTIONS = [
    { value: null, label: 'Both' },
    { value: 'out', label: DIRECTIONS.out.label },
    { value: 'in', label: DIRECTIONS.in.label },
];

export default function LogFilters({ filter, onChange }) {
    const deviceName = useDeviceName(filter.hwId);
    const [isChoosingDevice, setIsChoosingDevice] = useState(false);

    function chooseDevice(hwId) {
        setIsChoosingDevice(false);
        onChange({ ...filter, hwId });
    }

    return (
        <>
            <Row wraps>
                <PillButton
                    kind={filter.hwId ? 'tinted' : 'quiet'}
                    compact
                    icon="filter-variant"
                    label={deviceName ?? 'All devices'}
                    accessibilityHint="Filters the log by device"
                    grow
                    onPress={() => setIsChoosingDevice(true)}
                />
                <Row gap={spacing.sm}>
                    <ThemedText type="note" color="inkSoft" aria-hidden>
                        Errors only
                    </ThemedText>
                    <Toggle
                        label="Errors only"
                        value={filter.errorsOnly}
                        onChange={(errorsOnly) => onChange({ ...filter, errorsOnly })}
                    />
                </Row>
            </Row>
            <Segments
                label="Direction"
                options={DIRECTION_OPTIONS}
                value={filter.direction}
                onChange={(direction) => onChange({ ...filter, direction })}
            />
            {isChoosingDevice && (
                <DeviceFilterSheet
                    hwId={filter.hwId}
                    onChoose={chooseDevice}
                    onClose={() => setIsChoosingDevice(false)}
                />
            )}
        </>
    );
}
