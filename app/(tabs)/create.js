export { default } from '../../screens/Create';
