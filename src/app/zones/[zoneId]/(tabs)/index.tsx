export { GroupsScreen as default } from '../../../../screens/groups/GroupsScreen';
