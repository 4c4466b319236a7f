export { GroupMembersScreen as default } from '../../../../../screens/groups/GroupMembersScreen';
