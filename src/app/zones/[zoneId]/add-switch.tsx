export { AddSwitchScreen as default } from '../../../screens/kineticSwitch/AddSwitchScreen';
