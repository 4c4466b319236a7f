export { CircadianScreen as default } from '../../../../../screens/circadian/CircadianScreen';
