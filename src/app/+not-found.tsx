export { NotFoundScreen as default } from '../screens/common/NotFoundScreen';
