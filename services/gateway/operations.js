import { COORDINATOR_ADDRESS } from '../../constants/limits';
import { dataShapes } from './shapes';

const QUICK_MS = 5000;
export const SLOW_MS = 30_000;
const DISCOVERY_MS = 5 * 60_000;

// Everything that the app can ask of a gateway. A `device` is anything with an address and a hwId.
export function gatewayOperations(connection) {
    const toGateway = (cmd, args, options) =>
        connection.send({ cmd, addr: COORDINATOR_ADDRESS, args }, options);
    const toAddress = (addr, cmd, args, options) => connection.send({ cmd, addr, args }, options);
    // The gateway refuses a command whose hwId is not that of the device now at the address.
    const toDevice = ({ address, hwId }, cmd, args, options) =>
        toAddress(address, cmd, { hwId, ...args }, options);
    const quick = (shape) => ({ shape, timeoutMs: QUICK_MS });
    const slow = (shape) => ({ shape, timeoutMs: SLOW_MS });

    return {
        status: ({ quiet } = {}) => toGateway('status', {}, { ...quick(dataShapes.status), quiet }),
        clearNetwork: ({ onlyIfEmpty } = {}) =>
            toGateway('network.clear', { onlyIfEmpty }, slow(dataShapes.nothing)),
        discover: () =>
            toGateway('network.discover', {}, { shape: dataShapes.discovery, timeoutMs: DISCOVERY_MS }),
        setRadio: ({ rfChannel, txPower }) =>
            toGateway('network.set', { rfChannel, txPower }, slow(dataShapes.radioChange)),

        bondWithKey: (device, key) => toDevice(device, 'bond.smart', { key }, slow(dataShapes.bond)),
        bondByButton: (address) => toAddress(address, 'bond.manual', {}, slow(dataShapes.bond)),
        unbond: (device, { coordinatorOnly } = {}) =>
            toDevice(device, 'unbond', { coordinatorOnly }, quick(dataShapes.nothing)),
        moveDevice: (device, newAddr) => toDevice(device, 'renumber', { newAddr }, slow(dataShapes.nothing)),
        // `sensors` holds { slot, index } for every sensor of the device.
        reorderSensors: (device, sensors) =>
            toDevice(device, 'renumber', { sensors }, slow(dataShapes.nothing)),

        enumerate: (device) =>
            toAddress(device.address, 'sensor.enumerate', {}, quick(dataShapes.enumeration)),
        readSensors: (device, index) =>
            toAddress(device.address, 'sensor.read', { index }, quick(dataShapes.reading)),
        setOutput: (device, index, value) =>
            toDevice(device, 'output.set', { index, value }, quick(dataShapes.output)),
    };
}
