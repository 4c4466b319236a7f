export { SyncStatusScreen as default } from '../../../screens/syncStatus/SyncStatusScreen';
