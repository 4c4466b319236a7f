export { ProfileRoomsScreen as default } from '../../../../../screens/profiles/ProfileRoomsScreen';
