import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import IconButton from '../../../components/IconButton';
import { listStyles } from '../../../components/listStyles';
import PillButton from '../../../components/PillButton';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';
import { sizes, spacing } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';
import useNow from '../../../hooks/useNow';
import { formatToTheSecond } from '../../../utils/times';
import useLogPages from '../hooks/useLogPages';
import { exportLog } from '../services/exportLog';
import { isFiltering, NO_FILTER } from '../utils/filter';
import ClearLogSheet from './ClearLogSheet';
import EmptyLog from './EmptyLog';
import LogFilters from './LogFilters';
import LoggingOffNotice from './LoggingOffNotice';
import LogRow from './LogRow';

export default function LogScreen() {
    const { adapters, toasts } = useApp();
    const network = useNetwork();
    const now = useNow();
    const list = useRef(null);
    const [filter, setFilter] = useState(NO_FILTER);
    const [isAskingToClear, setIsAskingToClear] = useState(false);
    const { entries, hasOlder, hasNewer, error, reload, loadOlder } = useLogPages(filter);

    const isFiltered = isFiltering(filter);
    const isEmpty = entries?.length === 0;
    const isLoading = !error && (entries === null || hasOlder);
    const share = useAction(() =>
        exportLog(network, adapters.files, filter).catch((failure) =>
            toasts.showError(failure, 'The log was not exported'),
        ),
    );

    function showNewest() {
        list.current.scrollToOffset({ offset: 0, animated: false });
        reload();
    }

    return (
        <Screen
            title="Log"
            scrolls={false}
            right={
                <IconButton
                    icon="trash-can-outline"
                    label="Clear log"
                    disabled={isEmpty && !isFiltered}
                    onPress={() => setIsAskingToClear(true)}
                />
            }
            footer={
                <>
                    <ErrorNotice error={error} actions={[{ label: 'Try again', onPress: showNewest }]} />
                    <PillButton
                        icon="export-variant"
                        label={isFiltered ? 'Export matching entries' : 'Export'}
                        disabled={isEmpty}
                        busy={share.busy}
                        onPress={share.run}
                    />
                </>
            }
        >
            <FlatList
                ref={list}
                testID="log-list"
                data={entries}
                renderItem={({ item }) => <LogRow entry={item} time={formatToTheSecond(item.at, now)} />}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[listStyles.content, styles.content]}
                onEndReached={loadOlder}
                ListHeaderComponent={
                    <View style={styles.filters}>
                        <LoggingOffNotice />
                        <LogFilters filter={filter} onChange={setFilter} />
                    </View>
                }
                ListEmptyComponent={
                    isEmpty && <EmptyLog isFiltered={isFiltered} onShowAll={() => setFilter(NO_FILTER)} />
                }
                ListFooterComponent={isLoading && <Spinner label="Loading" />}
            />
            {hasNewer && (
                <PillButton
                    kind="tinted"
                    compact
                    icon="arrow-up"
                    label="Show new entries"
                    style={styles.newer}
                    onPress={showNewest}
                />
            )}
            {isAskingToClear && (
                <ClearLogSheet onCleared={reload} onClose={() => setIsAskingToClear(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: sizes.touch },
    filters: { gap: spacing.sm, paddingBottom: spacing.md },
    newer: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
