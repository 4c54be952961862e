export { default } from '../features/networks/components/ConnectScreen';
