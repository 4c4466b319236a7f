import {
  findFrontLayerId,
  findPresentedLayer,
  ROOT_LAYER_ID,
} from '../../../src/ui/overlays/modalLayers';

const EDITOR = { id: 'editor', parentId: ROOT_LAYER_ID, isConfirmation: false };

it('presents the first of two sibling layers', () => {
  const sibling = { ...EDITOR, id: 'sibling' };

  expect(findPresentedLayer([EDITOR, sibling], ROOT_LAYER_ID)).toBe(EDITOR);
});

it('shows toasts in the innermost sheet', () => {
  const picker = { id: 'picker', parentId: EDITOR.id, isConfirmation: false };

  expect(findFrontLayerId([EDITOR, picker])).toBe(picker.id);
});

it('keeps a confirmation in the sheet that it opened over', () => {
  const confirmation = { id: 'confirmation', parentId: EDITOR.id, isConfirmation: true };

  expect(findFrontLayerId([EDITOR, confirmation])).toBe(EDITOR.id);
});
