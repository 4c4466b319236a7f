export { ProfileCurveScreen as default } from '../../../../../screens/profiles/ProfileCurveScreen';
