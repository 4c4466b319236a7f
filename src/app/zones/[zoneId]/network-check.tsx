export { NetworkCheckScreen as default } from '../../../screens/networkCheck/NetworkCheckScreen';
