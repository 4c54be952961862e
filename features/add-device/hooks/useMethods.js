import { METHODS } from '../utils/methods';
import useNfcState from './useNfcState';

// The keys of METHODS that this phone can use, without those in `except`.
export default function useMethods(except = []) {
    const hasNfc = ['on', 'off'].includes(useNfcState());
    return Object.keys(METHODS).filter((method) => !except.includes(method) && (hasNfc || method !== 'nfc'));
}
