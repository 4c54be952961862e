import { useCallback } from 'react';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import FactRow from '../../../components/FactRow';
import Hint from '../../../components/Hint';
import Screen from '../../../components/Screen';
import { useNetwork } from '../../../hooks/useNetwork';
import useStored from '../../../hooks/useStored';
import { findLogEntry } from '../../../services/database/logEntries';
import { carriesKey } from '../../../services/gateway/frames';
import { countOf } from '../../../utils/numbers';
import { formatTimestamp } from '../../../utils/times';
import useDeviceName from '../hooks/useDeviceName';
import { describeAddress, DIRECTIONS, RESULTS } from '../utils/entryWords';
import Payload from './Payload';

function Entry({ entry }) {
    const deviceName = useDeviceName(entry.hwId);

    return (
        <>
            <Card>
                <FactRow label="Command" value={entry.command} mono />
                <FactRow label="Direction" value={DIRECTIONS[entry.direction].label} />
                <FactRow
                    label={entry.direction === 'out' ? 'To' : 'From'}
                    value={describeAddress(entry.address)}
                />
                {entry.hwId !== null && <FactRow label="Device" value={deviceName} />}
                <FactRow label="Result" value={RESULTS[entry.status].label} />
                <FactRow label="Length" value={countOf(entry.length, 'byte')} />
                <FactRow label="Time" value={formatTimestamp(entry.at)} mono />
            </Card>
            {carriesKey({ cmd: entry.command }) && (
                <Hint icon="lock-outline">
                    Only a summary is logged, so that the device key is never stored.
                </Hint>
            )}
            <Payload title="JSON" text={entry.json} />
            <Payload title="Hex" text={entry.payloadHex} />
        </>
    );
}

export default function LogEntryScreen({ entryId }) {
    const network = useNetwork();
    const query = useCallback((sql) => findLogEntry(sql, network.id, entryId), [network, entryId]);
    const { data: entry, error, tryAgain } = useStored(query);

    return (
        <Screen title="Log Entry">
            {entry && <Entry entry={entry} />}
            {entry === null && <EmptyState title="Entry not found" text="It is no longer in the log." />}
            <ErrorNotice error={error} actions={[{ label: 'Try again', onPress: tryAgain }]} />
        </Screen>
    );
}
