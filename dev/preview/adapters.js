import { phoneAdapters } from '../../services/phone/adapters';
import { createNfc } from '../standIns/nfc';
import { createWifi } from '../standIns/wifi';
import { previewFiles } from './files';
import { openWatchedSocket } from './spares';

// The phone's own adapters wherever a browser can run them.
export const previewAdapters = {
    ...phoneAdapters,
    files: previewFiles,
    nfc: createNfc(),
    openSocket: openWatchedSocket,
    wifi: createWifi(),
};
