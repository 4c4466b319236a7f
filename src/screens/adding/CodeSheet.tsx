import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { findCodeProblem } from '../../commissioning/adding/oobCodes';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { ButtonProps } from '../../ui/inputs/Button';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { useZoneSession } from '../common/storeHooks';
import { CodeField } from './CodeField';
import { CodeOptions } from './CodeOptions';
import { CodeStepCard } from './CodeStepCard';
import { describeAttemptError, describeCodeProblem } from './describeCodeRequest';

interface CodeSheetProps {
  uuid: string;
  deviceName: string;
  request: CodeRequest;
  onClose: () => void;
}

/**
 * Takes a device through out-of-band authentication, and closes once the device has accepted it.
 * An attempt goes on while the sheet is closed.
 */
export const CodeSheet = observer(function CodeSheet({
  uuid,
  deviceName,
  request,
  onClose,
}: CodeSheetProps): ReactElement {
  const { addQueue } = useZoneSession();
  const sheetRef = useRef<SheetHandle>(null);
  /** The text whose problem is shown. A problem shows from submitting until the next edit. */
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const { step, method, code, text } = request;

  useEffect(() => {
    const isFinished = (): boolean => {
      const state = addQueue.getItem(uuid)?.state;
      return state !== 'needsCode' && state !== 'provisioning';
    };
    return when(isFinished, () => sheetRef.current?.close());
  }, [addQueue, uuid]);

  const isIdle = step.name === 'idle';
  const isTyping = step.name === 'enterOnPhone' || (isIdle && method.kind === 'static');
  const problem = isTyping ? findCodeProblem(method, code) : null;

  const submit = (): void => {
    setSubmittedText(problem ? text : null);
    if (problem) return;
    if (isIdle) addQueue.authenticate(uuid);
    else request.submitCode();
  };

  const getFieldError = (): string | null => {
    if (problem && text === submittedText) return describeCodeProblem(method, code, problem);
    if (!isIdle || !hasMeshErrorCode(step.error, 'wrongCode')) return null;
    return describeAttemptError(request, step.error).message;
  };

  const getPrimaryAction = (): ButtonProps | undefined => {
    if (step.name === 'enterOnDevice') return undefined;
    if (isTyping) return { label: 'Add device', onPress: submit };
    if (isIdle) return { label: step.error ? 'Start again' : 'Start', onPress: submit };
    const label = step.name === 'connecting' ? 'Connecting…' : 'Checking…';
    return { label, isBusy: true, onPress: submit };
  };

  return (
    <Sheet
      ref={sheetRef}
      title="Security check"
      subtitle={deviceName}
      onClose={onClose}
      primaryAction={getPrimaryAction()}
      secondaryAction={
        isIdle ? undefined : { label: 'Cancel', onPress: () => request.cancelAttempt() }
      }
    >
      <CodeStepCard request={request} />
      {(isTyping || step.name === 'checking' || method.kind === 'static') && (
        <CodeField
          request={request}
          error={getFieldError()}
          isEditable={isTyping}
          onSubmit={submit}
        />
      )}
      {isIdle && <CodeOptions uuid={uuid} request={request} />}
    </Sheet>
  );
});
