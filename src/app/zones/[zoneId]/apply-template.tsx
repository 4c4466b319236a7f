export { ApplyTemplateScreen as default } from '../../../screens/templates/ApplyTemplateScreen';
