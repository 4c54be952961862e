import ConnectScreen from '../features/networks/components/ConnectScreen';

export default function ConnectRoute() {
    return <ConnectScreen intent="join" />;
}
