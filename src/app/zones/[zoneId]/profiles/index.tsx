export { ProfilesScreen as default } from '../../../../screens/profiles/ProfilesScreen';
