import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { files } from './files';
import { haptics } from './haptics';
import { openSqlite } from './sqlite';
import { wifi } from './wifi';

// Everything that the app needs from the phone. The preview and the tests hand in their own.
export const phoneAdapters = {
    appState,
    files,
    haptics,
    newId: randomUUID,
    openSocket: (url) => new WebSocket(url),
    openSqlite,
    settings: AsyncStorage,
    wifi,
};
