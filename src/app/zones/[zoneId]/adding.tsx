export { AddingScreen as default } from '../../../screens/adding/AddingScreen';
