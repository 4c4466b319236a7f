export { CheckDevicesScreen as default } from '../../../screens/checkDevices/CheckDevicesScreen';
