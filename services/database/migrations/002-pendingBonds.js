// The name typed for a device, stored before its bond is sent.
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
        lapsed INTEGER NOT NULL DEFAULT 0, -- the gateway has settled without the device
        UNIQUE (networkId, hwId)
    )
`;
