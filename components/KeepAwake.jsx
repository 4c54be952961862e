import { useKeepAwake } from 'expo-keep-awake';

// Keeps the screen on for as long as it is mounted.
export default function KeepAwake({ job }) {
    // Android refuses to release the lock once its activity has gone, which is of no concern here.
    useKeepAwake(job, { suppressDeactivateWarnings: true });
    return null;
}
