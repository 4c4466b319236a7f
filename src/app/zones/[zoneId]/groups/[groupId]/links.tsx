export { LinkRoomsScreen as default } from '../../../../../screens/links/LinkRoomsScreen';
