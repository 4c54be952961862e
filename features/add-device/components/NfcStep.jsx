import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';
import { useApp } from '../../../hooks/useApp';
import useNfcState from '../hooks/useNfcState';
import BondStrip from './BondStrip';
import MethodSwitch from './MethodSwitch';
import StepScreen from './StepScreen';
import TagReader from './TagReader';

const OBSTACLES = {
    off: { title: 'NFC is off', text: 'Turn it on in Settings. Reading starts as soon as you come back.' },
    missing: { title: 'This phone cannot read NFC', text: 'Scan the QR code on the device instead.' },
};

export default function NfcStep() {
    const { adapters, toasts } = useApp();
    const state = useNfcState();
    if (state === 'on') return <TagReader />;

    const footer = (
        <>
            {state === 'off' && (
                <PillButton
                    icon="cog-outline"
                    label="Turn on NFC"
                    onPress={() => adapters.nfc.openSettings().catch(toasts.showError)}
                />
            )}
            <MethodSwitch />
        </>
    );

    return (
        <StepScreen title="Read NFC" footer={footer}>
            <BondStrip />
            {state && (
                <EmptyState
                    picture={<Halo icon="cellphone-nfc-off" tone="warning" />}
                    {...OBSTACLES[state]}
                />
            )}
        </StepScreen>
    );
}
