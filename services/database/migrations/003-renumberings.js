// Where each device of an unfinished renumbering came from and is going.
export default `
    CREATE TABLE renumberTargets (
        networkId TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
        hwId TEXT NOT NULL,
        origin INTEGER NOT NULL,
        target INTEGER NOT NULL,
        PRIMARY KEY (networkId, hwId)
    )
`;
