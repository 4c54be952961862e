import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import qrDecoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import Root from '../../Root';
import { previewAdapters } from './adapters';
import TagPicker from './TagPicker';

// In a browser, expo-camera would otherwise fetch its QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => qrDecoderUrl } });

registerRootComponent(function Preview() {
    return (
        <>
            <Root adapters={previewAdapters} />
            <TagPicker nfc={previewAdapters.nfc} />
        </>
    );
});
