import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { listStyles } from '../../../components/listStyles';
import SectionHeading from '../../../components/SectionHeading';
import { radii, spacing } from '../../../constants/theme';

const ItemCard = memo(function ItemCard({ Item, ...item }) {
    return (
        <Card accessible style={styles.row}>
            <Item {...item} />
        </Card>
    );
});

const renderItem = ({ item, section }) => <ItemCard Item={section.Item} {...item} />;

const renderSectionHeader = ({ section }) => (
    <View style={styles.sectionHeading}>
        <SectionHeading title={section.title} />
    </View>
);

// Each of `sections` is { title, data, Item }, and an empty one is left out. `children` come first.
export default function RowList({ sections, children }) {
    return (
        <SectionList
            sections={sections
                .filter((section) => section.data.length > 0)
                .map((section) => ({ ...section, key: section.title }))}
            renderItem={renderItem}
            renderSectionHeader={renderSectionHeader}
            stickySectionHeadersEnabled={false}
            initialNumToRender={16}
            windowSize={7}
            contentContainerStyle={listStyles.content}
            ListHeaderComponent={<View style={styles.top}>{children}</View>}
        />
    );
}

const styles = StyleSheet.create({
    top: { gap: spacing.md },
    row: { gap: 0, marginTop: spacing.dense, padding: spacing.md, borderRadius: radii.row },
    sectionHeading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
