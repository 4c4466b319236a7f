import Briefcase from 'lucide-react-native/icons/briefcase-business';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { describeWorkingHours } from './describeWorkingHours';
import { WorkingHoursSheet } from './WorkingHoursSheet';

export const WorkingHoursRow = observer(function WorkingHoursRow({
  position,
}: {
  position?: RowPosition;
}): ReactElement {
  const { hours } = useZoneSession().workingHours;
  const { formatValue } = useClockTimeFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={Briefcase}
        title="Working hours"
        subtitle={describeWorkingHours(hours, formatValue)}
        position={position}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WorkingHoursSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
