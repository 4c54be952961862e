import networks from './001-networks';
import pendingBonds from './002-pendingBonds';
import renumberings from './003-renumberings';

// A database's `user_version` counts how many of these it has had. A released migration never changes.
export const migrations = [networks, pendingBonds, renumberings];
