export { TimersScreen as default } from '../../../../screens/timers/TimersScreen';
