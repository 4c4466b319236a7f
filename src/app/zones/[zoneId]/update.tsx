export { UpdateScreen as default } from '../../../screens/update/UpdateScreen';
