export { GroupDetailScreen as default } from '../../../../../screens/groups/GroupDetailScreen';
