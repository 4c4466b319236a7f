export { RowsEditorScreen as default } from '../../../../../screens/rows/RowsEditorScreen';
