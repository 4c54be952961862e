export { default } from '../../features/device-list/components/ImportScreen';
