// Deals out the indexes that `sensors` have, which need not be 0, 1, 2, in the order of `sensorIds`.
// `sensors` are in index order. Returns { sensor, newIndex } for each, or null if they are not those sensors.
export function assignIndexes(sensors, sensorIds) {
    const areTheSame =
        sensors.length === sensorIds.length && sensors.every(({ id }) => sensorIds.includes(id));
    if (!areTheSame) return null;

    return sensorIds.map((id, position) => ({
        sensor: sensors.find((sensor) => sensor.id === id),
        newIndex: sensors[position].index,
    }));
}

export const changesIndex = ({ sensor, newIndex }) => sensor.index !== newIndex;
