export { default } from '../../features/networks/components/FindGatewayScreen';
