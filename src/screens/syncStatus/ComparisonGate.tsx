import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen/Screen';
import { ProgressCard } from '../../ui/status/SummaryCard';
import { useZoneSession } from '../common/storeHooks';
import { COMPARING_TEXT, countUncomparedDevices } from './describeSync';

/** Holds back a screen that judges the devices until the sync engine has compared each of them. */
export const ComparisonGate = observer(function ComparisonGate({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const session = useZoneSession();
  const uncomparedCount = countUncomparedDevices(session);
  if (uncomparedCount === 0) return children;

  const { comparedCount } = session.sync.progress;
  const totalCount = comparedCount + uncomparedCount;
  return (
    <Screen title={title} subtitle={session.data.zone.name}>
      <ProgressCard
        label="Devices compared"
        count={comparedCount}
        total={totalCount}
        {...COMPARING_TEXT}
      />
    </Screen>
  );
});
