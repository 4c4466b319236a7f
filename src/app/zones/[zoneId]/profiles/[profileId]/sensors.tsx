export { ProfileSettingsScreen as default } from '../../../../../screens/profiles/ProfileSettingsScreen';
