export { default } from '../../../screens/ScanDetail';
