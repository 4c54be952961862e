// The name and address chosen for a device, from when it is queued until the gateway lists it.
export default `
    CREATE TABLE pendingBonds (
        id TEXT PRIMARY KEY,
        networkId TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
        source TEXT NOT NULL,
        hwId TEXT, -- NULL for a manual bond that the gateway has not answered
        address INTEGER NOT NULL,
        name TEXT NOT NULL, -- empty when none was typed
        replacesId TEXT, -- the device that hands its name over
        foundHwId TEXT, -- what an unanswered manual bond left at the address
        inFlight INTEGER NOT NULL, -- sent, and the gateway has not settled since
        dismissed INTEGER NOT NULL DEFAULT 0, -- the user has dealt with its failure
        UNIQUE (networkId, hwId)
    )
`;
