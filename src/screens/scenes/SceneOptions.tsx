import Eye from 'lucide-react-native/icons/eye';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Row, ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import type { SceneEntriesDraft } from './useSceneEntries';

interface DefaultSceneRowProps {
  /** The zone must have a default, so the scene that is the default cannot give it up. */
  isCurrentDefault: boolean;
  shouldBecomeDefault: boolean;
  onChange: (shouldBecomeDefault: boolean) => void;
}

export function DefaultSceneRow({
  isCurrentDefault,
  shouldBecomeDefault,
  onChange,
}: DefaultSceneRowProps): ReactElement {
  return isCurrentDefault ? (
    <Row icon={Star} title="Default scene" subtitle="Until you choose another." />
  ) : (
    <ToggleRow
      icon={Star}
      title="Default scene"
      isChecked={shouldBecomeDefault}
      onChange={onChange}
    />
  );
}

interface SceneOptionsProps {
  draft: SceneEntriesDraft;
  /** Rows above Live preview. */
  children: ReactNode;
}

export const SceneOptions = observer(function SceneOptions({
  draft,
  children,
}: SceneOptionsProps): ReactElement {
  const isConnected = useZoneSession().connectionState === 'connected';
  return (
    <RowGroup>
      {children}
      <ToggleRow
        icon={Eye}
        title="Live preview"
        subtitle={
          isConnected
            ? 'Lights follow as you adjust, and go back when you leave.'
            : 'Needs a connection to the lights.'
        }
        isChecked={isConnected && draft.isPreviewEnabled}
        isDisabled={!isConnected}
        onChange={draft.setPreviewEnabled}
      />
    </RowGroup>
  );
});
