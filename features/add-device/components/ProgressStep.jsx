import { useWindowDimensions } from 'react-native';
import Halo from '../../../components/Halo';
import Hint from '../../../components/Hint';
import InlineText from '../../../components/InlineText';
import OfflineNotice from '../../../components/OfflineNotice';
import Outcome from '../../../components/Outcome';
import PillButton from '../../../components/PillButton';
import ProgressRing from '../../../components/ProgressRing';
import ThemedText from '../../../components/ThemedText';
import useNow from '../../../hooks/useNow';
import { bondName } from '../../../services/bonding/bonds';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import { titleOf } from '../utils/wording';
import BondSteps from './BondSteps';
import StepScreen from './StepScreen';

const LONGEST_BOND_SEC = 30;

function Seconds({ sentAt }) {
    const now = useNow(250);
    const size = Math.min(196, useWindowDimensions().height / 4.4);
    const seconds = sentAt ? Math.min(LONGEST_BOND_SEC, Math.max(0, now - sentAt) / 1000) : 0;

    return (
        <ProgressRing label="Seconds spent bonding" done={seconds} total={LONGEST_BOND_SEC} size={size}>
            <ThemedText type="title" tabular>
                {Math.floor(seconds)}
                <InlineText type="label" color="inkSoft">
                    {' s'}
                </InlineText>
            </ThemedText>
            <ThemedText type="note" color="inkMuted" maxFontSizeMultiplier={1.2}>
                of up to {LONGEST_BOND_SEC} s
            </ThemedText>
        </ProgressRing>
    );
}

export default function ProgressStep({ bond }) {
    const { dispatch, close } = useFlow();
    const outcome =
        bond.state === 'checking'
            ? {
                  picture: <Halo icon="sync" tone="accent" />,
                  title: 'Checking…',
                  text: `Hopwise is asking the gateway whether ${bondName(bond)} has bonded.`,
              }
            : {
                  picture: <Seconds sentAt={bond.sentAt} />,
                  title: `Bonding ${bondName(bond)}`,
                  text: 'Keep the device powered and within range of the network.',
              };

    const footer = (
        <>
            {bond.source !== 'manual' && !bond.replacesId && (
                <PillButton
                    icon={METHODS[bond.source].icon}
                    label="Scan next"
                    onPress={() => dispatch({ type: 'nextWanted', method: bond.source, isInARow: true })}
                />
            )}
            <PillButton kind="quiet" label="Leave it running" onPress={close} />
        </>
    );

    return (
        <StepScreen title={titleOf(bond)} footer={footer}>
            <OfflineNotice text="The outcome will show when the gateway is back." />
            <Outcome {...outcome} />
            <BondSteps bond={bond} />
            <Hint centered>Keep Hopwise open until this finishes.</Hint>
        </StepScreen>
    );
}
