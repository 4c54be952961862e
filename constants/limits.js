export const COORDINATOR_ADDRESS = 0;
export const FIRST_ADDRESS = 1;
export const LAST_ADDRESS = 239;
export const LAST_SENSOR_INDEX = 31;
export const MAX_NAME_LENGTH = 40;
export const MAX_DIMMER_LEVEL = 100;
export const DEFAULT_PORT = 1438;
export const MAX_LOG_ENTRIES = 50_000;
export const READING_RETENTION_DAYS = 30;

export const PORT_RANGE = { min: 1, max: 65535 };
export const RF_CHANNEL_RANGE = { min: 0, max: 67 };
export const TX_POWER_RANGE = { min: 0, max: 7 };
export const INTERVAL_SEC_RANGE = { min: 10, max: 3600 };
export const ONLINE_TIMEOUT_SEC_RANGE = { min: 10, max: 86_400 };
export const LOG_RETENTION_DAYS_RANGE = { min: 1, max: 30 };
