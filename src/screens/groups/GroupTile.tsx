import Hand from 'lucide-react-native/icons/hand';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Group } from '../../domain/records/schemas';
import { GradientFill } from '../../ui/GradientFill';
import { Icon } from '../../ui/Icon';
import { Toggle } from '../../ui/inputs/Toggle';
import { Touchable } from '../../ui/inputs/Touchable';
import { LevelSlider } from '../../ui/sliders/LevelSlider';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getLightGradient, isLit } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { getRoomIcon } from './roomTypes';
import { useGroupStatus } from './useGroupStatus';

const MIN_WIDTH_FOR_ICON = 375;

interface ManualNoticeProps {
  groupName: string;
  isOnLight: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ManualNotice({
  groupName,
  isOnLight,
  isDisabled,
  onPress,
}: ManualNoticeProps): ReactElement {
  const { colors } = useTheme();
  const color = isOnLight ? 'onLight' : 'warning';
  return (
    <Touchable
      role="button"
      label={`${groupName} is in Manual. Back to Auto`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.manual,
        { backgroundColor: isOnLight ? `${colors.onLight}14` : colors.surfaceRaised },
      ]}
    >
      <Icon source={Hand} size={18} color={color} />
      <Text variant="secondary" color={color} style={styles.manualText}>
        Manual
      </Text>
      <Text variant="label" color={isOnLight ? 'onLight' : 'textPrimary'}>
        Back to Auto
      </Text>
    </Touchable>
  );
}

/** A group in the colour and level that its lights report, for a zone with few groups. */
export const GroupTile = observer(function GroupTile({ group }: { group: Group }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isLargeText;
  const { lights, connectionState } = useZoneSession();
  const openScreen = useOpenScreen();
  const { light, hasLights, canDim, isManual, details, problem, accessibilityLabel } =
    useGroupStatus(group);
  const target = { type: 'group', id: group.id } as const;
  const isOn = isLit(light);
  const hasSlider = isOn && canDim;
  const isDisabled = connectionState !== 'connected';

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors.surface },
        !light && [styles.unknown, { borderColor: colors.outline }],
      ]}
    >
      {isOn && <GradientFill colors={getLightGradient(light)} />}
      <HStack gap="sm" style={styles.header}>
        <Touchable
          role="button"
          label={accessibilityLabel}
          onPress={() => openScreen('groups', group.id)}
          style={[styles.summary, hasSlider && styles.summaryAboveSlider]}
        >
          {hasRoomForIcon && (
            <Icon
              source={getRoomIcon(group)}
              size={26}
              color={isOn ? 'onLight' : 'textSecondary'}
            />
          )}
          <View style={styles.texts}>
            <Text variant="cardTitle" color={isOn ? 'onLight' : 'textPrimary'}>
              {group.name}
            </Text>
            <Text variant="secondary" color={isOn ? 'onLightSecondary' : 'textSecondary'}>
              {details}
            </Text>
            {problem && (
              <Text variant="label" color={isOn ? 'onLightDanger' : problem.tone}>
                {problem.text}
              </Text>
            )}
          </View>
        </Touchable>
        {hasLights && (
          <View style={hasSlider && styles.toggleAboveSlider}>
            <Toggle
              label={`${group.name} lights`}
              value={isOn}
              isOnLight
              isDisabled={isDisabled}
              onChange={(value) => lights.setOn(target, value)}
            />
          </View>
        )}
      </HStack>
      {hasSlider && (
        <View style={styles.slider}>
          <LevelSlider
            label={`${group.name} brightness`}
            value={light.level}
            min={1}
            isOnLight
            isDisabled={isDisabled}
            onChange={(level) => lights.setLevel(target, level)}
          />
        </View>
      )}
      {isManual && (
        <ManualNotice
          groupName={group.name}
          isOnLight={isOn}
          isDisabled={isDisabled}
          onPress={() => lights.returnToAuto(target)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    // Android clips all children of a view whose borderWidth prop is removed (it becomes NaN).
    borderWidth: 0,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
  header: { paddingRight: spacing.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.lg,
  },
  summaryAboveSlider: { paddingBottom: 0 },
  toggleAboveSlider: { paddingTop: spacing.lg },
  texts: { flex: 1 },
  slider: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  manual: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  manualText: { flexGrow: 1 },
});
