import Hand from 'lucide-react-native/icons/hand';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ListeningOptions, ListeningPhase } from '../../commissioning/buttons/ButtonListener';
import type { ButtonPress } from '../../commissioning/buttons/buttonPress';
import type { Device } from '../../domain/records/schemas';
import { IconTile } from '../../ui/IconTile';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { VStack } from '../../ui/Stack';
import { TONE_ICONS } from '../../ui/status/Banner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useErrorReporter } from '../common/useAction';
import { SELECTED_BUTTON_LIGHT } from './SwitchDrawing';

const FIGURE_SIZE = 88;

type Commands = ListeningOptions['commands'];
type ListeningState = { phase: ListeningPhase | 'unheard' } | { phase: 'failed'; message: string };

function describeState(
  state: ListeningState,
  commands: Commands,
): [title: string, message: string] {
  switch (state.phase) {
    case 'waking':
      return ['Wake the switch', 'It sleeps to save its battery. Press any of its buttons once.'];
    case 'preparing':
      return ['Getting the switch ready', 'Don’t press anything yet.'];
    case 'listening':
      return [
        'Press the button now',
        commands === 'scenes'
          ? 'Briefly press the button that should recall the scene.'
          : 'Briefly press the button that you want to set.',
      ];
    case 'unheard':
      return [
        'No press was heard',
        commands === 'scenes'
          ? 'Stay near the switch and try again. If you did press, its maker didn’t make that button a scene button.'
          : 'Stay near the switch and try again.',
      ];
    case 'failed':
      return ['Couldn’t reach the switch', state.message];
  }
}

interface ListenSheetProps {
  device: Device;
  commands: Commands;
  /** Called after `onClose`. */
  onHeard: (press: ButtonPress) => void;
  onClose: () => void;
}

/** Waits for a press on the switch itself. */
export function ListenSheet({
  device,
  commands,
  onHeard,
  onClose,
}: ListenSheetProps): ReactElement {
  const { listener } = useZoneSession().switches;
  const { colors } = useTheme();
  const reportError = useErrorReporter();
  const sheetRef = useRef<SheetHandle>(null);
  const [state, setState] = useState<ListeningState>({ phase: 'preparing' });
  const [attemptCount, setAttemptCount] = useState(1);

  const handleResult = useEffectEvent((press: ButtonPress | null) => {
    if (press) sheetRef.current?.close(() => onHeard(press));
    else setState({ phase: 'unheard' });
  });
  const handleError = useEffectEvent((error: unknown) =>
    setState({ phase: 'failed', message: reportError(error, device) }),
  );
  useEffect(() => {
    const controller = new AbortController();
    const onPhase = (phase: ListeningPhase): void => setState({ phase });
    listener
      .waitForPress(device.id, { commands, signal: controller.signal, onPhase })
      .then(handleResult, handleError);
    return () => controller.abort();
  }, [listener, device.id, commands, attemptCount]);

  const [title, message] = describeState(state, commands);
  const hasEnded = state.phase === 'unheard' || state.phase === 'failed';
  const retryAction = { label: 'Try again', onPress: () => setAttemptCount(attemptCount + 1) };
  return (
    <Sheet
      ref={sheetRef}
      title={commands === 'scenes' ? 'Assign a scene' : 'Find a button'}
      subtitle={device.name}
      onClose={onClose}
      primaryAction={hasEnded ? retryAction : undefined}
      secondaryAction={{ label: 'Cancel', onPress: () => sheetRef.current?.close() }}
    >
      <VStack gap="lg" align="center" aria-live="polite" style={{ paddingVertical: spacing.lg }}>
        {state.phase === 'preparing' ? (
          <ActivityIndicator
            size="large"
            color={colors.textSecondary}
            style={{ height: FIGURE_SIZE }}
          />
        ) : (
          <IconTile
            size={FIGURE_SIZE}
            icon={hasEnded ? TONE_ICONS.warning : Hand}
            tone={hasEnded ? 'warning' : 'neutral'}
            light={state.phase === 'listening' ? SELECTED_BUTTON_LIGHT : undefined}
          />
        )}
        <VStack gap="xs">
          <Text variant="cardTitle" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </VStack>
      </VStack>
    </Sheet>
  );
}
