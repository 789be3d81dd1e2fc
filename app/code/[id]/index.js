export { default } from '../../../screens/CreatedCodeDetail';
