import { Fragment } from 'react';
import { Linking, StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';

function Check({ icon, question, advice, isInSettings }) {
    return (
        <Row style={styles.check}>
            <Icon name={icon} color="accent" />
            <Fill>
                <ThemedText type="bodyStrong">{question}</ThemedText>
                <ThemedText type="note" color="inkMuted">
                    {advice}
                </ThemedText>
                {isInSettings && (
                    <PillButton
                        kind="text"
                        compact
                        icon="arrow-top-right"
                        label="Open settings"
                        style={styles.link}
                        onPress={() => Linking.openSettings()}
                    />
                )}
            </Fill>
        </Row>
    );
}

export default function CheckList({ causes }) {
    return (
        <>
            <SectionHeading title="What to check" />
            <Card>
                {causes.map((cause, position) => (
                    <Fragment key={cause.question}>
                        {position > 0 && <Divider />}
                        <Check {...cause} />
                    </Fragment>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    check: { alignItems: 'flex-start' },
    link: {
        alignSelf: 'flex-start',
        flexDirection: 'row-reverse',
        paddingHorizontal: 0,
        marginBottom: -spacing.sm,
    },
});
