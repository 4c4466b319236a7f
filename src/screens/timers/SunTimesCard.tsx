import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { FIXTURE_CAPACITY } from '../../domain/programs/capacity';
import { getMonths } from '../../domain/programs/months';
import { planSunSchedule, type SunRule } from '../../domain/programs/sunTimes';
import { describeMonths } from '../../domain/timerLabels';
import { Card } from '../../ui/rows/Card';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';

/** The times that the lights hold for a sun event, and their error. Nothing without a location. */
export const SunTimesCard = observer(function SunTimesCard({
  rule,
}: {
  rule: SunRule;
}): ReactElement | null {
  const schedule = planSunSchedule(useZoneSession().data.zone, rule);
  const { formatValue } = useClockTimeFormat();
  if (!schedule) return null;
  const { times, errorMinutes } = schedule;
  const skippedMonths = times.reduce((months, time) => months & ~getMonths(time), getMonths(rule));
  const lines = times.map((time) => ({
    months: getMonths(time),
    text: formatValue(time.minuteOfDay),
  }));
  if (skippedMonths !== 0) lines.push({ months: skippedMonths, text: `No ${rule.event}` });
  return (
    <Card>
      {times.length > 0 && <Text variant="row">{`Up to ${errorMinutes} min early or late`}</Text>}
      {lines.map(({ months, text }) => (
        <HStack key={months} accessible wrap justify="space-between" gap="sm">
          <Text>{describeMonths(months)}</Text>
          <Text isTabular>{text}</Text>
        </HStack>
      ))}
      <Text variant="secondary">
        {`Lights can’t work out the sun, so each of these times takes one of their ${FIXTURE_CAPACITY} timed changes. For exact dusk, use a light sensor. When the ${rule.event} moves past its paired timer, the lights skip switching on.`}
      </Text>
    </Card>
  );
});
