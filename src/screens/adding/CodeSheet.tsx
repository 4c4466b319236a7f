import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { findCodeProblem } from '../../commissioning/adding/oobCodes';
import { hasMeshErrorCode } from '../../mesh/errors';
import type { ButtonProps } from '../../ui/inputs/Button';
import { Sheet, type SheetHandle } from '../../ui/overlays/Sheet';
import { PickerRow } from '../../ui/rows/PickerRow';
import { useZoneSession } from '../common/storeHooks';
import { CodeField } from './CodeField';
import { CodeStepCard } from './CodeStepCard';
import { describeAttemptError, describeCodeProblem, getMethodTexts } from './describeCodeRequest';

const MethodPicker = observer(function MethodPicker({
  request,
}: {
  request: CodeRequest;
}): ReactElement {
  const { methods, locations } = request;
  return (
    <PickerRow
      position="only"
      title="Use another way"
      picker={{
        title: 'This device also lets you…',
        options: methods.map((method, index) => ({
          value: index,
          label: getMethodTexts(method, locations).label,
        })),
        selectedValue: methods.indexOf(request.method),
        onSelect: (index) => request.selectMethod(index),
      }}
    />
  );
});

interface CodeSheetProps {
  uuid: string;
  deviceName: string;
  request: CodeRequest;
  onClose: () => void;
}

/** Takes a device through out-of-band authentication, and closes once the device has accepted it. */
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
  useEffect(() => () => request.cancelIfUnanswered(), [request]);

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
        isIdle
          ? { label: 'Don’t add this device', variant: 'plain', onPress: () => addQueue.skip(uuid) }
          : { label: 'Cancel', variant: 'plain', onPress: () => request.cancelAttempt() }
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
      {isIdle && request.methods.length > 1 && <MethodPicker request={request} />}
    </Sheet>
  );
});
