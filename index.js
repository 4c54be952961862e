import { registerRootComponent } from 'expo';
import Root from './Root';
import { phoneAdapters } from './services/phone/adapters';

registerRootComponent(function Hopwise() {
    return <Root adapters={phoneAdapters} />;
});
