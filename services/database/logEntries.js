import { millisecondsInDay } from 'date-fns/constants';
import { MAX_LOG_ENTRIES } from '../../constants/limits';
import { idsOf } from '../../utils/ids';
import { placeholders, rowPlaceholders } from './placeholders';

const SUMMARY_COLUMNS = ['at', 'direction', 'address', 'hwId', 'command', 'status', 'length'];
const COLUMNS = [...SUMMARY_COLUMNS, 'payloadHex', 'json'];
// Well under SQLite's limit of 32,766 values in a statement.
const ROWS_PER_STATEMENT = 500;

// Adds `entries`, and drops the oldest beyond the cap, which all networks share.
export async function appendLogEntries(sql, networkId, entries) {
    for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
        const rows = entries
            .slice(start, start + ROWS_PER_STATEMENT)
            .map((entry) => [networkId, ...COLUMNS.map((column) => entry[column])]);
        await sql.run(
            `INSERT INTO logEntries (networkId, ${COLUMNS.join(', ')}) VALUES ${rowPlaceholders(rows)}`,
            rows.flat(),
        );
    }
    await sql.run(
        `DELETE FROM logEntries WHERE id IN (
             SELECT id FROM logEntries ORDER BY id LIMIT (SELECT MAX(entries - ?, 0) FROM logSize)
         )`,
        [MAX_LOG_ENTRIES],
    );
}

// A filter may have `hwId`, `direction` and `errorsOnly`. A timeout counts as an error.
function matching(networkId, { hwId = null, direction = null, errorsOnly = false } = {}) {
    return {
        where: `networkId = ? AND (? IS NULL OR hwId = ?) AND (? IS NULL OR direction = ?)
                AND (NOT ? OR status <> 'ok')`,
        values: [networkId, hwId, hwId, direction, direction, Number(errorsOnly)],
    };
}

// One page, newest first and without payloads. For the next, pass its last id as `beforeId`.
export function listLogPage(sql, networkId, { filter, beforeId = Number.MAX_SAFE_INTEGER, limit }) {
    const { where, values } = matching(networkId, filter);
    return sql.all(
        `SELECT id, ${SUMMARY_COLUMNS.join(', ')} FROM logEntries
         WHERE ${where} AND id < ? ORDER BY id DESC LIMIT ?`,
        [...values, beforeId, limit],
    );
}

// Whole entries, oldest first.
export function listLogEntriesAfter(sql, networkId, { filter, afterId, limit }) {
    const { where, values } = matching(networkId, filter);
    return sql.all(`SELECT * FROM logEntries WHERE ${where} AND id > ? ORDER BY id LIMIT ?`, [
        ...values,
        afterId,
        limit,
    ]);
}

export function findLogEntry(sql, networkId, id) {
    return sql.first('SELECT * FROM logEntries WHERE networkId = ? AND id = ?', [networkId, id]);
}

// 0 when the log is empty.
export async function findLastLogId(sql) {
    const { id } = await sql.first('SELECT MAX(id) AS id FROM logEntries');
    return id ?? 0;
}

// One statement's worth of the entries that are older than their network keeps.
export async function listExpiredLogIds(sql, now) {
    // CROSS JOIN makes SQLite start from the networks, and so use the log's index.
    const rows = await sql.all(
        `SELECT logEntries.id FROM networks CROSS JOIN logEntries
         WHERE networkId = networks.id AND at < ? - logRetentionDays * ? LIMIT ?`,
        [now, millisecondsInDay, ROWS_PER_STATEMENT],
    );
    return idsOf(rows);
}

export async function deleteLogEntries(sql, ids) {
    await sql.run(`DELETE FROM logEntries WHERE id IN (${placeholders(ids)})`, ids);
}

export async function deleteLog(sql, networkId) {
    await sql.run('DELETE FROM logEntries WHERE networkId = ?', [networkId]);
}
