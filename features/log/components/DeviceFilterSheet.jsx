import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AddressTag from '../../../components/AddressTag';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import NoMatchingDevices from '../../../components/NoMatchingDevices';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import ThemedText from '../../../components/ThemedText';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useNetworkState } from '../../../hooks/useNetwork';
import { searchDevices } from '../../../utils/devices';

// Typing two digits is quicker than scrolling through 239 rows, and the sheet opens at once.
const MOST_LISTED = 30;

function Choice({ label, tag, isChosen, onPress }) {
    return (
        <Card
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            tone={isChosen ? 'accent' : undefined}
            style={styles.choice}
            onPress={onPress}
        >
            <Row>
                {tag}
                <Fill>
                    <ThemedText type="bodyStrong">{label}</ThemedText>
                </Fill>
                {isChosen && <Icon name="check" color="accent" />}
            </Row>
        </Card>
    );
}

// `onChoose` gets a device's hwId, or null for all devices.
export default function DeviceFilterSheet({ hwId, onChoose, onClose }) {
    const [search, setSearch] = useState('');
    const found = useNetworkState((state) => searchDevices(state.devices, search));

    return (
        <Sheet title="Filter by device" onClose={onClose}>
            <SearchField value={search} onChangeText={setSearch} />
            <Choice label="All devices" isChosen={hwId === null} onPress={() => onChoose(null)} />
            {found.slice(0, MOST_LISTED).map((device) => (
                <Choice
                    key={device.id}
                    label={device.name}
                    tag={<AddressTag address={device.address} tone="old" />}
                    isChosen={device.hwId === hwId}
                    onPress={() => onChoose(device.hwId)}
                />
            ))}
            {found.length > MOST_LISTED && (
                <Hint>Search to find the other {found.length - MOST_LISTED}.</Hint>
            )}
            {found.length === 0 && search !== '' && <NoMatchingDevices />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choice: {
        justifyContent: 'center',
        minHeight: sizes.control,
        paddingVertical: spacing.dense,
        paddingHorizontal: spacing.md,
        borderRadius: radii.row,
    },
});
