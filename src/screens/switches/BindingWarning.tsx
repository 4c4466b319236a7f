import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isDimAction, isSwitchOnAction, type ButtonAction } from '../../domain/edits/bindingEdits';
import { formatCount } from '../../domain/labels';
import type { Group } from '../../domain/records/schemas';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { describeUndimmedLights } from './describeUndimmedLights';

interface BindingWarningProps {
  group: Group;
  action: ButtonAction;
}

/** What a button with this action will not do in the group. */
export const BindingWarning = observer(function BindingWarning({
  group,
  action,
}: BindingWarningProps): ReactElement {
  const { live, groups } = useZoneSession();
  const index = live.getIndex();
  const stoppedCount = isSwitchOnAction(action)
    ? groups.getSensorLimitations(group.id).stoppedByButtons
    : 0;
  const undimmedText = isDimAction(action) ? describeUndimmedLights(index, group.id) : null;
  return (
    <>
      {undimmedText !== null && (
        <Banner tone="warning" message={`This button can’t dim ${undimmedText}.`} />
      )}
      {stoppedCount > 0 && (
        <Banner
          tone="warning"
          message={`After On, ${formatCount(stoppedCount, 'light here doesn’t', 'lights here don’t')} time out until the next motion.`}
        />
      )}
    </>
  );
});
