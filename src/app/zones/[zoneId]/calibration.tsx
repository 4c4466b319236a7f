export { CalibrationGroupsScreen as default } from '../../../screens/calibration/CalibrationGroupsScreen';
