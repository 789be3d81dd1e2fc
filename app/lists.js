export { default } from '../screens/Lists';
