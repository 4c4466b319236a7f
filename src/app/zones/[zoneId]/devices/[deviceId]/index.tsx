export { DeviceDetailScreen as default } from '../../../../../screens/devices/DeviceDetailScreen';
