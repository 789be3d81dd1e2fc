export { default } from '../../screens/Scan';
