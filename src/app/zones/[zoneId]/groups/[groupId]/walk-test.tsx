export { WalkTestScreen as default } from '../../../../../screens/walkTest/WalkTestScreen';
