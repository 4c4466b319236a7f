import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { parseLabel } from '../../domain/kinetic/label';
import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { playFailureHaptic, playSuccessHaptic } from '../../ui/haptics';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { darkColors, radius } from '../../ui/theme/tokens';
import { useServices } from '../common/storeHooks';
import { useAction, useErrorReporter } from '../common/useAction';
import { useCameraAccess } from './useCameraAccess';

const CORNERS_PATH =
  'M22 36v-8a6 6 0 0 1 6-6h8M64 22h8a6 6 0 0 1 6 6v8M78 64v8a6 6 0 0 1-6 6h-8M36 78h-8a6 6 0 0 1-6-6v-8';

const CAMERA_PROBLEMS = {
  denied: {
    title: 'The camera isn’t allowed',
    message: 'Allow it in the app’s settings to scan the label, or type what the label says.',
  },
  unavailable: {
    title: 'The camera isn’t available',
    message: 'Another app may be using it, or this device has none. Type what the label says.',
  },
};

interface ScanLabelScreenProps {
  /** If it throws, the screen shows the cause and goes on scanning. */
  onLabel: (credentials: EnOceanCredentials) => void;
  onTypeInstead: () => void;
}

export function ScanLabelScreen({ onLabel, onTypeInstead }: ScanLabelScreenProps): ReactElement {
  const { scanner, system } = useServices();
  const { runAction } = useAction();
  const reportError = useErrorReporter();
  const { state, markUnavailable } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const lastTextRef = useRef<string | null>(null);

  const readCode = (text: string): void => {
    if (text === lastTextRef.current) return;
    lastTextRef.current = text;
    try {
      onLabel(parseLabel(text));
      playSuccessHaptic();
    } catch (error) {
      setErrorMessage(reportError(error));
      playFailureHaptic();
    }
  };

  const typeButton = (
    <Button label="Type it instead" icon={Keyboard} variant="secondary" onPress={onTypeInstead} />
  );
  if (state === 'denied' || state === 'unavailable') {
    const openSettings = (): void => void runAction(() => system.openSettings('appPermissions'));
    return (
      <Screen
        bottomActions={
          <>
            {state === 'denied' && <Button label="Open settings" onPress={openSettings} />}
            {typeButton}
          </>
        }
      >
        <EmptyState drawing="label" {...CAMERA_PROBLEMS[state]} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Scan the switch"
      subtitle="Take it off its wall plate. The square code is on the back of the module."
      headerActions={
        <IconButton
          icon={Flashlight}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          variant={isTorchOn ? 'active' : undefined}
          isDisabled={state === 'asking'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      bottomActions={
        <>
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
          {typeButton}
        </>
      }
    >
      <View accessible aria-label="Camera" style={styles.viewfinder}>
        {state === 'granted' && (
          <scanner.Viewfinder
            isTorchOn={isTorchOn}
            onScan={readCode}
            onUnavailable={markUnavailable}
          />
        )}
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={darkColors.accent}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: darkColors.surface,
  },
});
