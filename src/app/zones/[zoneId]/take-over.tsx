export { TakeOverScreen as default } from '../../../screens/takeOver/TakeOverScreen';
