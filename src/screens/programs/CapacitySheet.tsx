import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useRef, type ReactElement } from 'react';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { Card } from '../../ui/rows/Card';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SegmentBar } from '../../ui/status/SegmentBar';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { describeViolation, type CapacityViolation } from '../errors/errorMessages';

const USAGE_ROWS = [
  { source: 'scenes', title: 'Scenes', icon: Sparkles },
  { source: 'timers', title: 'Timers', icon: Clock },
  { source: 'circadian', title: 'Circadian points', icon: Sunrise },
  { source: 'nightlyReturn', title: 'Nightly return to Auto', icon: Moon },
  { source: 'afterHours', title: 'Working and after hours', icon: Briefcase },
  { source: 'duskToDawn', title: 'Dusk to dawn', icon: Sunset },
] as const;

interface CapacitySheetProps {
  violation: CapacityViolation;
  onClose: () => void;
}

/** Explains a refused edit: what takes up the room in the lights, and what to free. */
export function CapacitySheet({ violation, onClose }: CapacitySheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const { colors } = useTheme();
  const { capacity, requiredCount, usage } = violation;
  const segmentColors = Array.from({ length: requiredCount }, (_, index) =>
    index < capacity ? colors.outline : colors.danger,
  );
  return (
    <Sheet
      ref={sheetRef}
      title="This doesn’t fit in the lights"
      subtitle="Nothing was saved or sent."
      onClose={onClose}
      primaryAction={{ label: 'OK', onPress: () => sheetRef.current?.close() }}
    >
      <Card>
        <SegmentBar segmentColors={segmentColors} />
        <Text>{describeViolation(violation)}</Text>
      </Card>
      <RowGroup>
        {USAGE_ROWS.filter(({ source }) => usage[source] > 0).map(({ source, ...row }) => (
          <Row key={source} {...row} value={String(usage[source])} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
