import { phoneAdapters } from '../../services/phone/adapters';
import { createWifi } from '../standIns/wifi';
import { openPreviewSocket } from './socket';

// The phone's own adapters wherever a browser can run them.
export const previewAdapters = {
    ...phoneAdapters,
    openSocket: openPreviewSocket,
    wifi: createWifi(),
};
