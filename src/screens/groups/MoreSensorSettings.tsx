import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import { findActiveCalibration } from '../../domain/planning/daylightLimitations';
import {
  FULL_SUPPORT,
  getSettingSupport,
  type SettingSupport,
} from '../../domain/planning/settingSupport';
import { POWER_UP_LABELS, SENSOR_POWER_UP_LABEL } from '../../domain/powerUp';
import {
  MAX_FADE_S,
  MAX_LOW_END_TRIM,
  type PowerUp,
  type SensorSettings,
} from '../../domain/records/schemas';
import {
  getFadeOnS,
  getMinLevel,
  MAX_FADE_ON_WITH_SCENES_S,
  MIN_TRIM_SPAN,
  type SensorBehaviour,
} from '../../domain/sensorBehaviour';
import { Icon } from '../../ui/Icon';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row, ToggleRow } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { PercentStepper, Stepper } from '../../ui/values/Stepper';
import { FADE_FORMAT } from '../../ui/values/valueFormats';
import { LuxTargetRow } from '../calibration/LuxTargetRow';
import { useZoneSession } from '../common/storeHooks';

const DEFAULT_FADES = { fadeOnS: 1, fadeOffS: 3 };
const NO_FADES = { fadeOnS: undefined, fadeOffS: undefined };
const POWER_UP_OPTIONS = (
  [
    ['restore', 'On or off, as they were when the power failed'],
    ['on', 'At their last level or their own default, maybe in their default colour'],
    ['off', 'Until someone switches them on, in their default colour'],
  ] as const
).map(([value, description]) => ({ value, label: POWER_UP_LABELS[value], description }));
const SENSOR_POWER_UP_OPTION = {
  value: 'restore',
  label: SENSOR_POWER_UP_LABEL,
  description: 'An empty room may stay dark until the next motion, even with a vacancy level',
} as const;

interface SettingRowsProps {
  settings: SensorBehaviour;
  support: SettingSupport;
  onChange: (fields: Partial<SensorSettings>) => void;
}

function FadeRows({ settings, support, onChange }: SettingRowsProps): ReactElement {
  const { fadeOffS, fadesOut, dimmedDurationS } = settings;
  const fadeOnS = getFadeOnS(settings);
  if (!support.hasFades) {
    return <Row title="Fade times" subtitle="They need a light under full sensor control" />;
  }
  const hasFades = (fadeOnS ?? fadeOffS) !== undefined;
  const fades = {
    fadeOnS: fadeOnS ?? DEFAULT_FADES.fadeOnS,
    fadeOffS: fadeOffS ?? DEFAULT_FADES.fadeOffS,
  };
  return (
    <>
      <ToggleRow
        title="Set fade times"
        subtitle={hasFades ? 'For motion and wall switches' : 'Each light uses its own'}
        isChecked={hasFades}
        onChange={(isChecked) => onChange(isChecked ? fades : NO_FADES)}
      />
      {hasFades && (
        <>
          <Stepper
            label="Fade on"
            description={fadesOut ? `Up to ${MAX_FADE_ON_WITH_SCENES_S} s with scenes` : undefined}
            value={fades.fadeOnS}
            min={0}
            max={fadesOut ? MAX_FADE_ON_WITH_SCENES_S : MAX_FADE_S}
            format={FADE_FORMAT}
            onChange={(value) => onChange({ ...fades, fadeOnS: value })}
          />
          <Stepper
            label="Fade off"
            description={fadesOut && dimmedDurationS > 0 ? 'After Off' : 'After Off or the timeout'}
            value={fades.fadeOffS}
            min={0}
            max={MAX_FADE_S}
            format={FADE_FORMAT}
            onChange={(value) => onChange({ ...fades, fadeOffS: value })}
          />
        </>
      )}
    </>
  );
}

function PowerUpRow({ settings: { powerUp }, support, onChange }: SettingRowsProps): ReactElement {
  const title = 'When power returns';
  if (support.powerUp === 'none') return <Row title={title} subtitle="These lights can’t be set" />;
  const hasSensors = support.powerUp === 'sensors';
  const selectedValue = powerUp && hasSensors ? SENSOR_POWER_UP_OPTION.value : powerUp;
  const options = hasSensors ? [SENSOR_POWER_UP_OPTION] : POWER_UP_OPTIONS;
  const { withoutPowerUpCount: count } = support;
  return (
    <PickerRow<PowerUp>
      title={title}
      subtitle={count > 0 ? `${formatCount(count, 'light')} can’t be set` : undefined}
      value={options.find(({ value }) => value === selectedValue)?.label ?? 'Not set'}
      picker={{
        title,
        subtitle: hasSensors
          ? 'On and Off would end sensor control, so this room has one choice.'
          : 'A room with sensors always stays in Auto.',
        options,
        selectedValue,
        onSelect: (value) => onChange({ powerUp: value }),
      }}
    />
  );
}

interface MoreSensorSettingsProps extends Omit<SettingRowsProps, 'support'> {
  /** Absent for settings that belong to no one room. */
  groupId?: string;
}

/** The settings that most rooms leave alone, behind one disclosure. */
export const MoreSensorSettings = observer(function MoreSensorSettings({
  groupId,
  settings,
  onChange,
}: MoreSensorSettingsProps): ReactElement {
  const { data, live } = useZoneSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const group = data.groups.get(groupId ?? '');
  const support = group ? getSettingSupport(live.getIndex(), group) : FULL_SUPPORT;
  const calibration = group && findActiveCalibration(live.getIndex(), group.id);
  const rowProps = { settings, support, onChange };
  return (
    <>
      <RowGroup>
        <Row
          title="More settings"
          subtitle={joinDetails('Fades', 'low-end trim', 'power cuts', 'lux')}
          accessibilityLabel={isExpanded ? 'Hide more settings' : 'More settings'}
          hasChevron={false}
          trailing={
            <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <>
            <FadeRows {...rowProps} />
            {support.hasLowEndTrim ? (
              <PercentStepper
                label="Low-end trim"
                description="Never dimmer, unless off"
                value={getMinLevel(settings)}
                min={1}
                max={Math.min(MAX_LOW_END_TRIM, settings.highEndTrim - MIN_TRIM_SPAN)}
                onChange={(level) => onChange({ lowEndTrim: level > 1 ? level : undefined })}
              />
            ) : (
              <Row title="Low-end trim" subtitle="These lights can’t be set" />
            )}
            <PowerUpRow {...rowProps} />
            {support.hasLuxTarget || settings.luxTarget ? (
              <LuxTargetRow
                target={settings.luxTarget}
                settings={settings}
                fullSensorLux={calibration?.targetLux ?? null}
                subtitle={calibration ? undefined : 'For calibrated lights'}
                onChange={(luxTarget) => onChange({ luxTarget })}
              />
            ) : (
              <Row title="Lux target" subtitle="These lights can’t follow daylight" />
            )}
          </>
        )}
      </RowGroup>
      {isExpanded && (
        <Footnote>
          Level is how bright the light looks. Power is its nominal output, not measured watts.
        </Footnote>
      )}
    </>
  );
});
