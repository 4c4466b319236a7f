import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { type AddItem, isAwaitingUser, isUnsupported } from '../../commissioning/adding/addItem';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { hasMeshErrorCode } from '../../mesh/errors';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Button } from '../../ui/inputs/Button';
import { Row } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { StepBar } from '../../ui/status/SegmentBar';
import { useTheme } from '../../ui/theme/ThemeProvider';
import type { Tone } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useOpenScreen } from '../common/useZonePath';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import { type ErrorSubject, getDeviceErrorMessage } from '../errors/deviceErrorMessages';
import { describeViolation } from '../errors/errorMessages';
import { describeAttemptError, describeNeed } from './describeCodeRequest';

const STEP_COUNT = 3;
const STEP_NUMBERS: Partial<Record<AddItem['state'], number>> = { provisioning: 1, verifying: 2 };
const RETRY_LABELS: Partial<Record<AddItem['state'], string>> = { failed: 'Retry', stopped: 'Add' };

function describeCodeRequest(request: CodeRequest): { text: string; tone: Tone } {
  const { step } = request;
  if (step.name !== 'idle' || step.error === null) {
    return { text: describeNeed(request), tone: 'warning' };
  }
  const { title, message } = describeAttemptError(request, step.error);
  const tone = hasMeshErrorCode(step.error, 'cancelled') ? 'warning' : 'danger';
  return { text: `${title}. ${message}`, tone };
}

function describeItem(
  item: AddItem,
  subject: ErrorSubject,
): {
  text: string;
  tone?: Tone;
} {
  const { state, hasRetried, failure, groupViolation, codeRequest } = item;
  if (codeRequest && isAwaitingUser(item)) return describeCodeRequest(codeRequest);
  switch (state) {
    case 'needsCode':
    case 'discovered':
      return { text: hasRetried ? 'Waiting to try again' : 'Waiting' };
    case 'provisioning':
      return { text: hasRetried ? 'Adding, second try…' : 'Adding…' };
    case 'verifying':
      return { text: hasRetried ? 'Verifying, second try…' : 'Verifying…' };
    case 'active':
      if (isUnsupported(item)) {
        return { text: 'Added, but this app can’t control it', tone: 'warning' };
      }
      if (!groupViolation) return { text: 'Added and verified' };
      return {
        text: `Added, but not to the group. ${describeViolation(groupViolation)}`,
        tone: 'warning',
      };
    case 'stopped':
      return { text: 'Not added' };
    case 'failed':
      return {
        text: failure?.error
          ? getDeviceErrorMessage(failure.error, subject)
          : 'Adding didn’t finish.',
        tone: 'danger',
      };
  }
}

interface AddItemRowProps {
  uuid: string;
  position: RowPosition;
  onOpenCode: (uuid: string) => void;
}

export const AddItemRow = observer(function AddItemRow({
  uuid,
  position,
  onOpenCode,
}: AddItemRowProps): ReactElement | null {
  const { addQueue, data } = useZoneSession();
  const openScreen = useOpenScreen();
  const { isLargeText } = useTheme();
  const item = addQueue.getItem(uuid);
  if (!item) return null;

  const stepNumber = STEP_NUMBERS[item.state];
  const device = item.deviceId === null ? undefined : data.devices.get(item.deviceId);
  const { text, tone } = describeItem(item, device ?? item.typeHint);
  const name = device?.name ?? item.name;
  const activeDevice = item.state === 'active' ? device : undefined;
  const needsCode = isAwaitingUser(item);
  const retryLabel = RETRY_LABELS[item.state];
  const openDevice = activeDevice && ((): void => openScreen('devices', activeDevice.id));
  const tile = activeDevice ? (
    <DeviceIconTile device={activeDevice} />
  ) : (
    <IconTile icon={item.typeHint ? DEVICE_TYPE_ICONS[item.typeHint] : CircleQuestionMark} />
  );
  return (
    <Row
      position={position}
      leading={!isLargeText && tile}
      title={name}
      subtitle={text}
      subtitleTone={tone}
      footer={stepNumber && <StepBar stepCount={STEP_COUNT} completedCount={stepNumber} />}
      trailing={
        activeDevice &&
        !isUnsupported(item) && <Icon source={CircleCheck} size={26} color="success" />
      }
      hasChevron={needsCode || isUnsupported(item)}
      onPress={needsCode ? () => onOpenCode(uuid) : openDevice}
      action={
        retryLabel && (
          <Button
            label={retryLabel}
            accessibilityLabel={`${retryLabel} ${name}`}
            variant="secondary"
            size="small"
            onPress={() => addQueue.retry(uuid)}
          />
        )
      }
    />
  );
});
