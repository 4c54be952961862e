import { FlatList, View } from 'react-native';
import Hint from '../../../components/Hint';
import { listStyles } from '../../../components/listStyles';
import SectionHeading from '../../../components/SectionHeading';
import PlanRow from './PlanRow';

// `children` go above the rows, and `hint` below them.
export default function PlanList({ rows, RowComponent = PlanRow, hint, children }) {
    return (
        <FlatList
            data={rows}
            keyExtractor={(row) => row.hwId}
            renderItem={({ item, index }) => (
                <RowComponent {...item} isFirst={index === 0} isLast={index === rows.length - 1} />
            )}
            windowSize={7}
            contentContainerStyle={listStyles.content}
            ListHeaderComponent={
                <View style={listStyles.heading}>
                    {children}
                    {rows.length > 0 && <SectionHeading title="Old → new" />}
                </View>
            }
            ListFooterComponent={<Hint>{hint}</Hint>}
            ListFooterComponentStyle={listStyles.ending}
        />
    );
}
