export { default } from '../features/networks/components/NetworksScreen';
