export { RemovingScreen as default } from '../../../screens/removal/RemovingScreen';
