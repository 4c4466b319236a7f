import type { Dayjs } from 'dayjs';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalTime } from '../../../domain/programs/timeZone';
import { playSelectionHaptic } from '../../../ui/haptics';
import { Touchable } from '../../../ui/inputs/Touchable';
import { Card } from '../../../ui/rows/Card';
import { HStack, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius } from '../../../ui/theme/tokens';
import { useClockTimeFormat } from '../../common/formatting';
import { useZoneSession } from '../../common/storeHooks';
import { useNowMs } from '../../common/useNowMs';
import { WEEKDAYS } from '../describeTimer';
import { createTimelineDay, describeTimelineDay, type TimelineInput } from './timelineDay';
import { TimelineChart } from './TimelineChart';

/** The day of the coming week that the user chooses, at first today. */
export const DayTimeline = observer(function DayTimeline({
  items,
}: Pick<TimelineInput, 'items'>): ReactElement {
  const { data, timers } = useZoneSession();
  const { timeZone, outdoorSchedules } = timers;
  const now = toLocalTime(timeZone, useNowMs());
  const { formatValue } = useClockTimeFormat();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [width, setWidth] = useState(0);

  const todayIndex = (now.day() + 6) % 7;
  const selectedIndex = chosenIndex ?? todayIndex;
  const getDate = (index: number): Dayjs =>
    now.startOf('day').add((index - todayIndex + 7) % 7, 'day');
  const day = createTimelineDay(
    { zone: data.zone, timeZone, now, items, outdoorSchedules },
    getDate(selectedIndex),
  );
  return (
    <VStack gap="xs">
      <HStack role="radiogroup" aria-label="Day shown" gap="xs">
        {WEEKDAYS.map(({ name }, index) => (
          <DayChip
            key={name}
            date={getDate(index)}
            isToday={index === todayIndex}
            isSelected={index === selectedIndex}
            onPress={() => {
              playSelectionHaptic();
              setChosenIndex(index);
            }}
          />
        ))}
      </HStack>
      <Card>
        <View
          accessible
          role="img"
          aria-label={describeTimelineDay(day, formatValue)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <TimelineChart day={day} width={width} />
        </View>
      </Card>
    </VStack>
  );
});

interface DayChipProps {
  date: Dayjs;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayChip({ date, isToday, isSelected, onPress }: DayChipProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <Touchable
      role="radio"
      label={`${date.format('dddd D MMMM')}${isToday ? ', today' : ''}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : colors.surface }]}
      >
        <Text
          variant="label"
          color={isSelected ? 'background' : 'textPrimary'}
          maxScale={1.2}
          numberOfLines={1}
        >
          {date.format(isLargeText ? 'dd' : 'ddd')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
