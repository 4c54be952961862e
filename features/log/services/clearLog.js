import { deleteLog } from '../../../services/database/logEntries';

export async function clearLog(network) {
    // Entries that were still waiting to be saved would otherwise turn up afterwards.
    await network.saveLog();
    await network.database.write((sql) => deleteLog(sql, network.id));
}
