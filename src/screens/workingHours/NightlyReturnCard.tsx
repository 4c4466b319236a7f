import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { LimitationLines } from '../programs/LimitationsBanner';
import { useProgramEdit } from '../programs/useProgramEdit';
import { ScheduleCard, ScheduleSavedStatus } from '../timers/ScheduleCard';
import { describeLitReturn, describeOmittedReturn, summarizeGroupNames } from './describeReturn';
import { NightlyReturnSheet } from './NightlyReturnSheet';

export const NightlyReturnCard = observer(function NightlyReturnCard(): ReactElement {
  const { workingHours } = useZoneSession();
  const { nightlyReturn, returnGroups } = workingHours;
  const { standby, lit, omitted } = returnGroups;
  const { runEdit, capacitySheet } = useProgramEdit();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ScheduleCard
        schedule={nightlyReturn}
        kind="nightlyReturn"
        action={`Nightly return in ${summarizeGroupNames([...new Set([...standby, ...lit, ...omitted])])}`}
        onPress={() => setIsOpen(true)}
        onEnabledChange={(enabled) => runEdit(() => workingHours.setReturnEnabled(enabled))}
      >
        <ScheduleSavedStatus
          isEnabled={nightlyReturn.enabled}
          counts={workingHours.getReturnSavedCounts()}
        />
        {nightlyReturn.enabled && lit.length > 0 && (
          <Text variant="secondary">{describeLitReturn(lit)}</Text>
        )}
        {!nightlyReturn.enabled && (
          <Text variant="secondary">
            A scene’s level or a dim button’s stays until someone changes it.
          </Text>
        )}
        {omitted.length > 0 && <LimitationLines sentences={[describeOmittedReturn(omitted)]} />}
      </ScheduleCard>
      {isOpen && <NightlyReturnSheet onClose={() => setIsOpen(false)} />}
      {capacitySheet}
    </>
  );
});
