import { phoneAdapters } from '../../services/phone/adapters';
import { createWifi } from '../standIns/wifi';
import { previewFiles } from './files';
import { openPreviewSocket } from './socket';

// The phone's own adapters wherever a browser can run them.
export const previewAdapters = {
    ...phoneAdapters,
    files: previewFiles,
    openSocket: openPreviewSocket,
    wifi: createWifi(),
};
