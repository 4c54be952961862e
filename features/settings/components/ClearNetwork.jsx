import { useState } from 'react';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import { useAdapters } from '../../../hooks/useApp';
import { useNetworkState } from '../../../hooks/useNetwork';
import ClearNetworkSheet from './ClearNetworkSheet';

export default function ClearNetwork({ disabled }) {
    const { haptics } = useAdapters();
    const isEmpty = useNetworkState((state) => state.devices.length === 0);
    const [stage, setStage] = useState('idle');

    function showCleared() {
        haptics.success();
        setStage('cleared');
    }

    if (stage === 'cleared' && isEmpty) return <Notice tone="live" icon="check" title="Network cleared" />;
    return (
        <>
            <PillButton
                kind="destructive"
                icon="trash-can-outline"
                label="Clear network"
                disabled={disabled || isEmpty}
                onPress={() => setStage('asking')}
            />
            {stage === 'asking' && (
                <ClearNetworkSheet onCleared={showCleared} onClose={() => setStage('idle')} />
            )}
        </>
    );
}
