export { default } from '../../../screens/EditCode';
