import { registerRootComponent } from 'expo';
import Root from './Root';
import { phoneAdapters } from './services/phone/adapters';
import { nfc } from './services/phone/nfc';

const adapters = { ...phoneAdapters, nfc };

registerRootComponent(function Hopwise() {
    return <Root adapters={adapters} />;
});
