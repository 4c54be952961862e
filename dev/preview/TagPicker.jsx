// While the app waits for an NFC tag, lets the developer pick which one is held to the phone.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { deviceCode } from '../gateway/units';
import { textRecord, urlRecord } from '../standIns/nfc';
import { fetchSpares } from './spares';

const ODD_TAGS = {
    'A tag with other text': { records: [textRecord('Batch 14')] },
    'A blank tag': { failure: 'blank' },
    'A tag pulled away': { failure: 'lost' },
    'No tag for a minute': { failure: 'timeout' },
};

const STYLE = { position: 'fixed', top: 16, right: 8, width: 96, height: 32 };

function tagOf(spare) {
    const code = textRecord(deviceCode(spare), { encoding: 'utf16le' });
    return [`Spare ${spare.hwId}`, { records: [urlRecord('http://localhost/manual'), code] }];
}

function Choices({ nfc }) {
    const [spares, setSpares] = useState([]);
    useEffect(() => {
        fetchSpares().then(setSpares, console.warn);
    }, []);
    const tags = { ...Object.fromEntries(spares.map(tagOf)), ...ODD_TAGS };
    const choose = (label) => (tags[label] ? nfc.present(tags[label]) : nfc.setState('off'));

    return (
        <select
            aria-label="Hold a tag"
            value=""
            style={STYLE}
            onChange={(event) => choose(event.target.value)}
        >
            <option value="">Hold a tag</option>
            {Object.keys(tags).map((label) => (
                <option key={label}>{label}</option>
            ))}
            <option>Switch NFC off</option>
        </select>
    );
}

export default function TagPicker({ nfc }) {
    return useSyncExternalStore(nfc.onReadingChange, nfc.isReading) && <Choices nfc={nfc} />;
}
