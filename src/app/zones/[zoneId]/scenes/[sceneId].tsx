export { SceneEditorScreen as default } from '../../../../screens/scenes/SceneEditorScreen';
