export { default } from '../../features/renumber/components/PlanScreen';
