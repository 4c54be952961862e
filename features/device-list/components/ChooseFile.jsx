import Card from '../../../components/Card';
import FactRow from '../../../components/FactRow';
import Hint from '../../../components/Hint';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import ProblemNotice from '../../../components/ProblemNotice';
import Screen from '../../../components/Screen';
import SectionHeading from '../../../components/SectionHeading';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { ADDRESS_RANGE_TEXT } from '../../../utils/addresses';

// `refusal` is why the last file was no use.
export default function ChooseFile({ refusal, chooseButton }) {
    return (
        <Screen footer={<PillButton icon="folder-open-outline" {...chooseButton} />}>
            <PageHeading
                title="Import device list"
                text="Name and renumber devices from a CSV file. You see every change first."
            />
            <ProblemNotice problem={refusal} />
            <SectionHeading title="Columns" />
            <Card>
                <FactRow label="ID" value="8 hex digits" />
                <FactRow label="Address" value={ADDRESS_RANGE_TEXT} />
                <FactRow label="Name" value={`Up to ${MAX_NAME_LENGTH} characters`} />
            </Card>
            <Hint>Address or Name can be left out. An empty cell changes nothing.</Hint>
            <Hint icon="cellphone">
                Does another phone have the names? Open Addresses there and tap Export device list.
            </Hint>
        </Screen>
    );
}
