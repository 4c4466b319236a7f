export { TemplatesScreen as default } from '../screens/templates/TemplatesScreen';
