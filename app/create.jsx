import ConnectScreen from '../features/networks/components/ConnectScreen';

export default function CreateRoute() {
    return <ConnectScreen intent="create" />;
}
