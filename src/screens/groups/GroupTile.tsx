import Hand from 'lucide-react-native/icons/hand';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/labels';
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
import { formatLight } from '../common/formatting';
import { toLightAppearance } from '../common/lightAppearance';
import { getLightSupport } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { useUnsavedText } from '../syncStatus/useUnsavedText';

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

/** A group in the colour and level that its lights report. */
export const GroupTile = observer(function GroupTile({ group }: { group: Group }): ReactElement {
  const { colors, isLargeText } = useTheme();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isLargeText;
  const session = useZoneSession();
  const { groups, lights, live, connectionState } = session;
  const openScreen = useOpenScreen();
  const target = { type: 'group', id: group.id } as const;
  const light = lights.getLight(target);
  const controlMode = groups.getControlMode(group.id);
  const { lightCount, offlineCount } = live.getGroup(group.id);
  const appearance = toLightAppearance(light);
  const isOn = isLit(appearance);
  const { canDim } = getLightSupport(session, target);
  const hasSlider = isOn && canDim;
  const isDisabled = connectionState !== 'connected';

  const details =
    lightCount === 0
      ? 'No lights yet'
      : joinDetails(
          formatCount(lightCount, 'light'),
          formatLight(light, canDim),
          controlMode === 'automatic' && 'Auto',
        );
  const savedCounts = groups.getSavedCounts(group.id);
  const unsavedText = useUnsavedText(savedCounts);
  const problem = joinDetails(offlineCount > 0 && `${offlineCount} not responding`, unsavedText);
  const problemColor = offlineCount + savedCounts.failed > 0 ? 'danger' : 'warning';

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors.surface },
        !appearance && [styles.unknown, { borderColor: colors.outline }],
      ]}
    >
      {isOn && <GradientFill colors={getLightGradient(appearance)} />}
      <HStack gap="sm" style={styles.header}>
        <Touchable
          role="button"
          label={[group.name, details, problem].filter(Boolean).join(', ')}
          onPress={() => openScreen('groups', group.id)}
          style={[styles.summary, hasSlider && styles.summaryAboveSlider]}
        >
          {hasRoomForIcon && (
            <Icon source={LampCeiling} size={26} color={isOn ? 'onLight' : 'textSecondary'} />
          )}
          <View style={styles.texts}>
            <Text variant="cardTitle" color={isOn ? 'onLight' : 'textPrimary'}>
              {group.name}
            </Text>
            <Text variant="secondary" color={isOn ? 'onLightSecondary' : 'textSecondary'}>
              {details}
            </Text>
            {problem !== '' && (
              <Text variant="label" color={isOn ? 'onLightDanger' : problemColor}>
                {problem}
              </Text>
            )}
          </View>
        </Touchable>
        {lightCount > 0 && (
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
            value={appearance.level}
            min={1}
            isOnLight
            isDisabled={isDisabled}
            onChange={(level) => lights.setLevel(target, level)}
          />
        </View>
      )}
      {controlMode === 'manual' && (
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
