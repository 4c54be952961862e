import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useApp } from '../../../hooks/useApp';

// Keeps the job that `createJob(app)` makes, and has it attached only while this screen is in front.
export default function useScreenJob(createJob) {
    const app = useApp();
    const [job] = useState(() => createJob(app));
    useFocusEffect(job.attach);
    return job;
}
