export { ReceiverScreen as default } from '../../../../../screens/kineticSwitch/ReceiverScreen';
