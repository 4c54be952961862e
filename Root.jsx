import { ExpoRoot } from 'expo-router';
import Startup from './features/startup/components/Startup';

const routes = require.context('./app');

export default function Root({ adapters }) {
    return (
        <Startup adapters={adapters}>
            <ExpoRoot context={routes} />
        </Startup>
    );
}
