export { unpaidOrderOf } from './replies';
