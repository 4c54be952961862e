import Outcome from './Outcome';

export default function NoMatchingDevices() {
    return <Outcome title="No matches" text="Try part of a name, an address or a device ID." />;
}
