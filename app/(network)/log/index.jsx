export { default } from '../../../features/log/components/LogScreen';
