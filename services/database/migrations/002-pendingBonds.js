// The name typed for a device, stored before its bond is sent.
export default `
    CREATE TABLE pendingBonds (
        networkId TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
        address INTEGER NOT NULL,
        hwId TEXT, -- NULL for a manual bond that the gateway has not answered
        name TEXT NOT NULL,
        PRIMARY KEY (networkId, address)
    )
`;
