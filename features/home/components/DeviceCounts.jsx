import SectionHeading from '../../../components/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';

export default function DeviceCounts({ shownCount }) {
    const isConnected = useIsConnected();
    const total = useNetworkState((state) => state.devices.filter(isBonded).length);
    const online = useNetworkState((state) => state.devices.filter((device) => device.online).length);

    if (shownCount < total) return <SectionHeading title={`${shownCount} of ${countOf(total, 'device')}`} />;
    return (
        <SectionHeading title={total === 0 ? 'No devices bonded' : countOf(total, 'device')}>
            {isConnected && total > 0 && (
                <ThemedText type="caption" color="inkMuted" tabular>
                    {online} online
                </ThemedText>
            )}
        </SectionHeading>
    );
}
