import Power from 'lucide-react-native/icons/power';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Group } from '../../domain/records/schemas';
import { GradientFill } from '../../ui/GradientFill';
import { playSelectionHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/inputs/Touchable';
import { Text } from '../../ui/Text';
import { getLevelFill, isLit, type LightAppearance } from '../../ui/theme/lightColor';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { type ColorName, MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens';
import { formatLight } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { getRoomIcon } from './roomTypes';
import { type GroupStatus, useGroupStatus } from './useGroupStatus';

const MIN_WINDOW_WIDTH_FOR_ICON = 385;

type TextColors = Record<'primary' | 'secondary' | 'warning' | 'danger', ColorName>;

const UNLIT_COLORS: TextColors = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  warning: 'warning',
  danger: 'danger',
};
const LIT_COLORS: TextColors = {
  primary: 'onLight',
  secondary: 'onLightSecondary',
  warning: 'onLight',
  danger: 'onLightDanger',
};

function LevelFill({ light }: { light: LightAppearance }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.lightTrack }]}>
      <View style={{ width: `${light.level}%` }}>
        <GradientFill colors={getLevelFill(light)} />
      </View>
    </View>
  );
}

/** "70% · Auto". A problem takes the place of the mode, and waiting or an unexpected light count that of the whole line. */
function StatusText({ status }: { status: GroupStatus }): ReactElement {
  const { light, hasLights, canDim, isManual, modeText, countText, problem } = status;
  const textColors = isLit(light) ? LIT_COLORS : UNLIT_COLORS;
  const isCountShown = countText !== null && problem === null && !isManual;
  const noteText = problem?.shortText ?? (isCountShown ? countText : modeText);
  const noteTone = problem?.tone ?? (isManual ? 'warning' : null);
  const isLevelShown = light !== null && problem?.tone !== 'warning' && !isCountShown;
  return (
    <Text variant="detail" color={textColors.secondary} numberOfLines={1}>
      {isLevelShown && (
        <Text
          variant={isLit(light) ? 'detailStrong' : 'detail'}
          color={isLit(light) ? 'onLight' : 'textSecondary'}
        >
          {formatLight({ level: light.level, cctK: null }, canDim)}
        </Text>
      )}
      {isLevelShown && noteText !== null && ' · '}
      {noteTone === null ? (
        noteText
      ) : (
        <Text variant="detailStrong" color={textColors[noteTone]}>
          {noteText}
        </Text>
      )}
      {!isLevelShown && noteText === null && (hasLights ? 'Unknown' : 'No lights yet')}
    </Text>
  );
}

const PowerSwitch = observer(function PowerSwitch({
  group,
  isOn,
}: {
  group: Group;
  isOn: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { lights, connectionState } = useZoneSession();
  const togglePower = (): void => {
    playSelectionHaptic();
    lights.setOn({ type: 'group', id: group.id }, !isOn);
  };
  return (
    <Touchable
      role="switch"
      label={`${group.name} lights`}
      aria-checked={isOn}
      isDisabled={connectionState !== 'connected'}
      onPress={togglePower}
      style={styles.powerTarget}
    >
      <View
        style={[styles.power, { backgroundColor: isOn ? colors.onLight : colors.surfaceRaised }]}
      >
        <Icon source={Power} size={16} color={isOn ? 'thumb' : 'textSecondary'} />
      </View>
    </Touchable>
  );
});

/** A group on two lines, filled up to the level of its lights in their colour. */
export const CompactGroupTile = observer(function CompactGroupTile({
  group,
}: {
  group: Group;
}): ReactElement {
  const { colors, isLargeText } = useTheme();
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON && !isLargeText;
  const openScreen = useOpenScreen();
  const status = useGroupStatus(group);
  const { light, hasLights } = status;
  const isOn = isLit(light);
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors.surface },
        !light && [styles.unknown, { borderColor: colors.outline }],
      ]}
    >
      {isOn && <LevelFill light={light} />}
      <Touchable
        role="button"
        label={status.accessibilityLabel}
        onPress={() => openScreen('groups', group.id)}
        style={styles.summary}
      >
        {hasIcon && (
          <Icon source={getRoomIcon(group)} size={20} color={isOn ? 'onLight' : 'textSecondary'} />
        )}
        <View style={styles.texts}>
          <Text variant="tileTitle" color={isOn ? 'onLight' : 'textPrimary'}>
            {group.name}
          </Text>
          <StatusText status={status} />
        </View>
      </Touchable>
      {hasLights && <PowerSwitch group={group} isOn={isOn} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 58,
    flexDirection: 'row',
    // Android clips all children of a view whose borderWidth prop is removed (it becomes NaN).
    borderWidth: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
  track: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  // The text may reach into the margin of the target.
  powerTarget: {
    width: MIN_TARGET_SIZE,
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  power: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
