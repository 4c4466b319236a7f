export { ZoneListScreen as default } from '../screens/zones/ZoneListScreen';
