import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeDaylightCaveat, ENERGY_CODES } from '../../domain/energy/codes';
import { formatCount } from '../../domain/labels';
import { energyCodeSchema, type EnergyCode } from '../../domain/records/schemas';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { Card } from '../../ui/rows/Card';
import { HStack } from '../../ui/Stack';
import { SegmentBar } from '../../ui/status/SegmentBar';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';

const MAX_SEGMENT_COUNT = 40;

const CODE_DESCRIPTIONS: Record<EnergyCode, string> = {
  iecc2021: 'International Energy Conservation Code',
  ashrae901: 'Energy Standard for Buildings',
  title24: 'California Energy Code',
};

const CODE_OPTIONS = energyCodeSchema.options.map((value) => ({
  value,
  label: ENERGY_CODES[value].name,
  description: CODE_DESCRIPTIONS[value],
}));

/** How many groups pass, and the choice of code. */
export const CodeSummaryCard = observer(function CodeSummaryCard(): ReactElement {
  const { compliance, data } = useZoneSession();
  const { colors } = useTheme();
  const { runAction } = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { passing, toFix, notChecked, total } = compliance.counts;
  const codeName = ENERGY_CODES[compliance.code].name;

  // Rounding up keeps a segment for the one failing group of a large zone.
  const createSegments = (groupCount: number, color: string | null): (string | null)[] =>
    Array.from(
      { length: Math.ceil((groupCount * Math.min(total, MAX_SEGMENT_COUNT)) / total) },
      () => color,
    );

  return (
    <Card>
      <HStack wrap gap="sm" justify="space-between">
        {/* Not nested Texts: Android would clip the number to the smaller lineHeight. */}
        <HStack accessible aria-live="polite" gap="xs" align="baseline" style={styles.shrink}>
          <Text variant="readout">{passing}</Text>
          <Text color="textSecondary" style={styles.shrink}>
            of {formatCount(total, 'group passes', 'groups pass')}
          </Text>
        </HStack>
        <Touchable
          role="button"
          label={`Energy code, ${codeName}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.picker, { backgroundColor: colors.surfaceRaised }]}
        >
          <Text variant="label" style={styles.shrink}>
            {codeName}
          </Text>
          <Icon source={ChevronDown} size={16} />
        </Touchable>
      </HStack>
      <SegmentBar
        segmentColors={[
          ...createSegments(passing, colors.success),
          ...createSegments(notChecked, null),
          ...createSegments(toFix, colors.danger),
        ]}
      />
      <Text variant="secondary">
        A check of the settings, not a certificate. {describeDaylightCaveat(data)}: the code may
        require it near windows and skylights.
      </Text>
      {isPickerOpen && (
        <OptionSheet
          title="Energy code"
          subtitle="The drawings or the permit name the one that applies."
          options={CODE_OPTIONS}
          selectedValue={compliance.code}
          onSelect={(code) => void runAction(() => compliance.setCode(code))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  picker: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  shrink: { flexShrink: 1 },
});
