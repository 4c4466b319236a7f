export { ProfileScreen as default } from '../../../../../screens/profiles/ProfileScreen';
