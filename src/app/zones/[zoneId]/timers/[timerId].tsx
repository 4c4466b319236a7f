export { TimerEditorScreen as default } from '../../../../screens/timers/TimerEditorScreen';
