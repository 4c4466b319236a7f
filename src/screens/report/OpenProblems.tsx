import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { formatList } from '../../domain/labels';
import type { OpenProblem } from '../../files/report/reportSummary';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { ToneBadge } from '../../ui/status/SummaryCard';
import { useZonePath } from '../common/useZonePath';

/** Each problem that the report will list. A tap leads to where it is fixed. */
export function OpenProblems({ problems }: { problems: readonly OpenProblem[] }): ReactElement {
  const getPath = useZonePath();

  const getFixPath = ({ source, records }: OpenProblem): Href => {
    if (source === 'energyCode') return getPath('energy-code');
    if (source === 'roomList') return getPath('room-list');
    if (source === 'timers') return getPath('timers');
    if (source === 'network') return getPath('network-check');
    if (source === 'calibration') return getPath('groups', records[0]?.id ?? '', 'calibration');
    if (source === 'walkTest') return getPath('groups', records[0]?.id ?? '', 'walk-test');
    return getPath(source === 'sync' ? 'sync' : 'check-devices');
  };

  return (
    <RowGroup>
      {problems.map((problem) => (
        <Row
          key={problem.label}
          leading={<ToneBadge tone={problem.tone} size={40} />}
          title={problem.label}
          subtitle={formatList(problem.records.map(({ name }) => name))}
          onPress={() => router.navigate(getFixPath(problem))}
        />
      ))}
    </RowGroup>
  );
}
