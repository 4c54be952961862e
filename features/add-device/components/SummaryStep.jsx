import { SectionList, StyleSheet, View } from 'react-native';
import { listStyles } from '../../../components/listStyles';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import { spacing } from '../../../constants/theme';
import { useBonds } from '../../../hooks/useBonds';
import { hasBonded, hasFailed, isUnconfirmed, isUnderWay } from '../../../services/bonding/bonds';
import { countOf } from '../../../utils/numbers';
import useFlow from '../hooks/useFlow';
import BondRow from './BondRow';
import StepScreen from './StepScreen';

const SECTIONS = [
    { title: 'To confirm', has: isUnconfirmed },
    { title: 'Scan these again', has: (bond) => hasFailed(bond) && bond.source !== 'manual' },
    { title: 'Try these again', has: (bond) => hasFailed(bond) && bond.source === 'manual' },
    { title: 'In the queue', has: isUnderWay },
    { title: 'Added', has: hasBonded },
];

function headingOf(bonds) {
    if (bonds.length === 0) return { title: 'Nothing in the queue', text: 'Scan a device to add it.' };

    const added = bonds.filter(hasBonded).length;
    const title =
        added === bonds.length ? `${countOf(added, 'device')} added` : `${added} of ${bonds.length} added`;
    if (bonds.some(isUnderWay)) return { title, text: 'Bonding carries on while Hopwise is open.' };
    return { title, text: bonds.some(hasFailed) && 'Names and addresses are kept for the next try.' };
}

export default function SummaryStep() {
    const { flow, dispatch, leave } = useFlow();
    const bonds = useBonds();
    const method = bonds.at(-1)?.source ?? flow.method;
    const sections = SECTIONS.filter(({ has }) => bonds.some(has)).map(({ title, has }) => ({
        key: title,
        data: bonds.filter(has),
    }));

    const footer = (
        <Row wraps>
            <PillButton
                kind="quiet"
                label="Add another"
                grow
                onPress={() => dispatch({ type: 'nextWanted', method, isInARow: bonds.some(isUnderWay) })}
            />
            <PillButton label="Done" grow onPress={leave} />
        </Row>
    );
    const heading = (
        <View style={styles.heading}>
            <PageHeading {...headingOf(bonds)} />
            <OfflineNotice text="Devices cannot be added." />
        </View>
    );

    return (
        <StepScreen
            title="Add device"
            scrolls={false}
            footer={footer}
            onBack={flow.step === 'queue' ? () => dispatch({ type: 'wentBack' }) : undefined}
        >
            <SectionList
                sections={sections}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={[listStyles.content, styles.list]}
                ListHeaderComponent={heading}
                renderSectionHeader={({ section }) => (
                    <View style={styles.section}>
                        <SectionHeading title={section.key} />
                    </View>
                )}
                renderItem={({ item }) => <BondRow bond={item} dispatch={dispatch} />}
            />
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.dense },
    heading: { gap: spacing.sm },
    section: { paddingTop: spacing.sm },
});
