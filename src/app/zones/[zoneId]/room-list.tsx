export { RoomListScreen as default } from '../../../screens/roomList/RoomListScreen';
