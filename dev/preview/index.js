import { registerRootComponent } from 'expo';
import Root from '../../Root';
import { previewAdapters } from './adapters';

registerRootComponent(function Preview() {
    return <Root adapters={previewAdapters} />;
});
