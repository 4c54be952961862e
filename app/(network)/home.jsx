export { default } from '../../features/home/components/HomeScreen';
