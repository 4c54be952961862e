import { useIsFocused, useRouter } from 'expo-router';
import Notice from '../../../components/Notice';
import { useBondQueue, useBonds } from '../../../hooks/useBonds';
import { bondName, hasBonded, hasFailed, isUnconfirmed, isUnderWay } from '../../../services/bonding/bonds';
import { countOf } from '../../../utils/numbers';
import { describeCounts } from '../utils/wording';

const DISMISSIBLE = ['bonded', 'failed'];

// The most pressing first.
const HEADLINES = [
    { has: isUnconfirmed, tone: 'warning', icon: 'help-circle-outline', title: (who) => `Confirm ${who}` },
    { has: hasFailed, tone: 'danger', icon: 'alert-circle-outline', title: (who) => `Could not add ${who}` },
    { has: isUnderWay, tone: 'accent', icon: 'access-point', title: (who) => `Bonding ${who}` },
    { has: hasBonded, tone: 'live', icon: 'check-circle-outline', title: (who) => `Added ${who}` },
];

// On Home, for bonds whose outcome the user has left before seeing, or has yet to deal with.
export default function BondNotice() {
    const router = useRouter();
    // Home stays mounted behind the scanner, where the flow itself shows the bonds.
    const isFocused = useIsFocused();
    const queue = useBondQueue();
    const bonds = useBonds();
    if (!isFocused || bonds.length === 0) return null;

    const { has, tone, icon, title } = HEADLINES.find((headline) => bonds.some(headline.has));
    const concerned = bonds.filter(has);
    const who = concerned.length === 1 ? bondName(concerned[0]) : countOf(concerned.length, 'device');
    const actions = [{ label: 'Details', onPress: () => router.navigate('/add-device/summary') }];
    if (bonds.every(({ state }) => DISMISSIBLE.includes(state))) {
        actions.push({ label: 'Dismiss', onPress: () => queue.dismiss(DISMISSIBLE) });
    }

    return (
        <Notice
            tone={tone}
            icon={icon}
            title={title(who)}
            text={bonds.length > 1 && describeCounts(bonds)}
            actions={actions}
        />
    );
}
