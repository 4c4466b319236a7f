import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LightTarget } from '../../commissioning/live/CommandDelivery';
import { isControlLimited } from '../../commissioning/live/unmanagedLights';
import { Chip } from '../../ui/inputs/Chip';
import { Card } from '../../ui/rows/Card';
import { BrightnessSlider } from '../../ui/sliders/BrightnessSlider';
import { CctSlider } from '../../ui/sliders/CctSlider';
import { VStack } from '../../ui/Stack';
import { Banner } from '../../ui/status/Banner';
import type { LightAppearance } from '../../ui/theme/lightColor';
import { spacing } from '../../ui/theme/tokens';
import { NEUTRAL_CCT_K } from '../common/lightAppearance';
import { getLightSupport, listTargetLights } from '../common/lightSupport';
import { useZoneSession } from '../common/storeHooks';
import { CctButton, ExactLevelButton } from './CctButton';
import { ControlModeCard } from './ControlModeCard';
import { ExactLightSheet } from './ExactLightSheet';

interface LightSlidersProps {
  target: LightTarget;
  hasCct: boolean;
}

const LightSliders = observer(function LightSliders({
  target,
  hasCct,
}: LightSlidersProps): ReactElement {
  const session = useZoneSession();
  const { lights } = session;
  const [isExactSheetOpen, setIsExactSheetOpen] = useState(false);
  const [isCctExpanded, setIsCctExpanded] = useState(false);
  const light = lights.getLight(target);
  const cctK = light.cctK ?? NEUTRAL_CCT_K;
  const isDisabled = session.connectionState !== 'connected';

  const applyLight = (exact: LightAppearance): void => {
    if (hasCct) lights.setCct(target, exact.cctK);
    lights.setLevel(target, exact.level);
  };

  const openExactSheet = (): void => setIsExactSheetOpen(true);

  return (
    <>
      <View style={styles.mainRow}>
        <View style={styles.brightness}>
          <BrightnessSlider
            value={light.level}
            cctK={cctK}
            isDisabled={isDisabled}
            onChange={(level) => lights.setLevel(target, level)}
          />
        </View>
        {hasCct ? (
          <CctButton
            cctK={light.cctK}
            isExpanded={isCctExpanded}
            isDisabled={isDisabled}
            onPress={() => setIsCctExpanded(!isCctExpanded)}
          />
        ) : (
          <ExactLevelButton isDisabled={isDisabled} onPress={openExactSheet} />
        )}
      </View>
      {hasCct && isCctExpanded && (
        <Card>
          <CctSlider
            value={cctK}
            isUnknown={light.cctK === null}
            isDisabled={isDisabled}
            onChange={(value) => lights.setCct(target, value)}
            accessory={
              <Chip
                label="Exact values"
                isRaised
                isDisabled={isDisabled}
                onPress={openExactSheet}
              />
            }
          />
        </Card>
      )}
      {isExactSheetOpen && (
        <ExactLightSheet
          initialLight={{ level: light.level ?? 100, cctK }}
          hasCct={hasCct}
          onApply={applyLight}
          onClose={() => setIsExactSheetOpen(false)}
        />
      )}
    </>
  );
});

/** Live brightness and colour temperature of a group or one fixture, and its control mode. */
export const LightControls = observer(function LightControls({
  target,
}: {
  target: LightTarget;
}): ReactElement {
  const session = useZoneSession();
  const { live } = session;
  const isGroup = target.type === 'group';
  const isLimited = listTargetLights(session, target).some((light) =>
    isControlLimited(light, live.getReachableDevice(light)),
  );
  const { canDim, hasCct } = getLightSupport(session, target);

  return (
    <VStack>
      {canDim && <LightSliders target={target} hasCct={hasCct} />}
      {isLimited && (
        <Banner
          title="Limited control"
          message={`The other app’s setup keeps this app from fully controlling ${isGroup ? 'some of these lights. Take them' : 'this light. Take it'} over to change that.`}
        />
      )}
      {!canDim && !isLimited && (
        <Banner
          message={
            isGroup ? 'These lights only turn on and off.' : 'This fixture only turns on and off.'
          }
        />
      )}
      <ControlModeCard target={target} />
    </VStack>
  );
});

const styles = StyleSheet.create({
  mainRow: { flexDirection: 'row', gap: spacing.sm },
  brightness: { flex: 1 },
});
