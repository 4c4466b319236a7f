export { ImportScreen as default } from '../screens/importFile/ImportScreen';
