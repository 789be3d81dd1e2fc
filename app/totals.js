export { default } from '../screens/Totals';
