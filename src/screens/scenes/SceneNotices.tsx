import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { Footnote } from '../../ui/rows/SectionHeader';
import { useZoneSession } from '../common/storeHooks';
import { LimitationsBanner } from '../programs/LimitationsBanner';

const Notices = observer(function Notices({ groupIds }: { groupIds: string[] }): ReactElement {
  const { scenes, groups } = useZoneSession();
  return (
    <>
      <LimitationsBanner limitations={scenes.getLimitations(groupIds)} feature="scene" />
      {groupIds.some((id) => groups.hasMotionSources(id)) && (
        <Footnote>
          Sensors stay in control: an empty room still times out, and motion brings back this level
          until the next scene.
        </Footnote>
      )}
    </>
  );
});

/** How the groups' lights will take a scene. It visits every light, so a slider move must not render it. */
export const SceneNotices = memo(Notices, (previous, next) =>
  compareShallow(previous.groupIds, next.groupIds),
);
