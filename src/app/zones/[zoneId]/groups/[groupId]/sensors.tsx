export { SensorSettingsScreen as default } from '../../../../../screens/groups/SensorSettingsScreen';
