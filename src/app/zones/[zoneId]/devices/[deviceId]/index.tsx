export { DeviceDetailScreen as default } from '../../../../../screens/deviceDetail/DeviceDetailScreen';
