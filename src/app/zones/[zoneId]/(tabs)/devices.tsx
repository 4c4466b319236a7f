export { DevicesScreen as default } from '../../../../screens/deviceList/DevicesScreen';
