export { SwitchBindingScreen as default } from '../../../../../screens/switches/SwitchBindingScreen';
