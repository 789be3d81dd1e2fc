export { default } from '../../../screens/EditScan';
