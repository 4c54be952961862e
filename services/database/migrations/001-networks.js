// Times are epoch milliseconds, and booleans are 0 or 1.
export default `
    CREATE TABLE networks (
        id TEXT PRIMARY KEY,
        gatewayId TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL,
        host TEXT NOT NULL,
        port INTEGER NOT NULL,
        rfChannel INTEGER NOT NULL,
        txPower INTEGER NOT NULL,
        autoRead INTEGER NOT NULL DEFAULT 1,
        intervalSec INTEGER NOT NULL DEFAULT 60,
        onlineTimeoutSec INTEGER, -- NULL until the user sets it
        loggingOn INTEGER NOT NULL DEFAULT 1,
        logRetentionDays INTEGER NOT NULL DEFAULT 7,
        importOfferDismissed INTEGER NOT NULL DEFAULT 0,
        createdAt INTEGER NOT NULL,
        lastConnectedAt INTEGER
    );

    CREATE TABLE devices (
        id TEXT PRIMARY KEY,
        networkId TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
        hwId TEXT NOT NULL,
        address INTEGER, -- NULL once the gateway no longer lists the device
        name TEXT NOT NULL,
        nameKey TEXT,
        online INTEGER NOT NULL DEFAULT 0,
        lastSeenAt INTEGER,
        rssi INTEGER,
        bondedAt INTEGER NOT NULL,
        needsEnumeration INTEGER NOT NULL DEFAULT 1,
        wasUnreachable INTEGER NOT NULL DEFAULT 0, -- when it was last asked for its values
        markedForRemoval INTEGER NOT NULL DEFAULT 0,
        UNIQUE (networkId, hwId),
        UNIQUE (networkId, address),
        UNIQUE (networkId, nameKey)
    );

    CREATE TABLE sensors (
        key INTEGER PRIMARY KEY AUTOINCREMENT, -- never reused, so old readings cannot pass to a new sensor
        id TEXT NOT NULL UNIQUE,
        deviceId TEXT NOT NULL REFERENCES devices ON DELETE CASCADE,
        slot INTEGER NOT NULL,
        "index" INTEGER, -- NULL once the device no longer lists the sensor
        quantity TEXT NOT NULL,
        unit TEXT NOT NULL,
        lastValue REAL,
        lastReadAt INTEGER,
        UNIQUE (deviceId, slot, quantity, unit),
        UNIQUE (deviceId, "index")
    );

    CREATE TABLE outputs (
        id TEXT PRIMARY KEY,
        deviceId TEXT NOT NULL REFERENCES devices ON DELETE CASCADE,
        "index" INTEGER NOT NULL,
        kind TEXT NOT NULL,
        value INTEGER NOT NULL,
        lastLevel INTEGER, -- the last value above 0, which a dimmer's switch returns to
        UNIQUE (deviceId, "index")
    );

    -- No foreign key: a cascade through millions of rows would freeze the app. Housekeeping removes
    -- the readings of deleted sensors in short steps.
    CREATE TABLE readings (
        sensorKey INTEGER NOT NULL,
        readAt INTEGER NOT NULL,
        value REAL, -- NULL when the sensor failed to measure
        PRIMARY KEY (sensorKey, readAt)
    ) WITHOUT ROWID;

    -- Sensors that are gone, but whose readings may not be. The trigger fires on a cascade too.
    CREATE TABLE deletedSensors (key INTEGER PRIMARY KEY);
    CREATE TRIGGER sensorDeleted AFTER DELETE ON sensors
    BEGIN INSERT INTO deletedSensors VALUES (OLD.key); END;

    CREATE TABLE logEntries (
        id INTEGER PRIMARY KEY AUTOINCREMENT, -- never reused, so a higher id is always a later entry
        networkId TEXT NOT NULL REFERENCES networks ON DELETE CASCADE,
        at INTEGER NOT NULL,
        direction TEXT NOT NULL,
        address INTEGER,
        hwId TEXT, -- the device that held the address at the time
        command TEXT NOT NULL,
        status TEXT NOT NULL,
        length INTEGER NOT NULL,
        payloadHex TEXT NOT NULL,
        json TEXT NOT NULL
    );
    -- Filtering and pruning find all they need here, and never read the payloads.
    CREATE INDEX logEntriesByNetwork ON logEntries (networkId, id, at, hwId, direction, status);

    -- One row. The cap is checked on every write, and COUNT(*) would walk the whole log each time.
    CREATE TABLE logSize (entries INTEGER NOT NULL);
    INSERT INTO logSize VALUES (0);
    CREATE TRIGGER logEntryAdded AFTER INSERT ON logEntries
    BEGIN UPDATE logSize SET entries = entries + 1; END;
    CREATE TRIGGER logEntryDeleted AFTER DELETE ON logEntries
    BEGIN UPDATE logSize SET entries = entries - 1; END
`;
