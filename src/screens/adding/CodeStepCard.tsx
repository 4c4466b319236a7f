import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { CODE_TIMEOUT_MS } from '../../mesh/authentication';
import { hasMeshErrorCode } from '../../mesh/errors';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { Text } from '../../ui/Text';
import { useNowMs } from '../common/useNowMs';
import { describeAttemptError, formatInputCode, getMethodTexts } from './describeCodeRequest';

function Countdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const remainingMs = Math.max(0, deadlineMs - useNowMs(1000));
  return (
    <ProgressRing
      label="Seconds left"
      size={56}
      progress={remainingMs / CODE_TIMEOUT_MS}
      text={`${Math.ceil(remainingMs / 1000)} s`}
    />
  );
}

/** Says what to do in the request's current step. */
export const CodeStepCard = observer(function CodeStepCard({
  request,
}: {
  request: CodeRequest;
}): ReactElement {
  const { step, method, locations } = request;
  const { label, preparation, instruction } = getMethodTexts(method, locations);
  const badge = <ToneBadge tone="neutral" icon={KeyRound} />;
  switch (step.name) {
    case 'idle': {
      // The field shows that a static code is wrong.
      const isFieldError = method.kind === 'static' && hasMeshErrorCode(step.error, 'wrongCode');
      if (step.error === null || isFieldError) {
        return <SummaryCard figure={badge} title={label} message={preparation} />;
      }
      const tone = hasMeshErrorCode(step.error, 'cancelled') ? 'neutral' : 'danger';
      const texts = describeAttemptError(request, step.error);
      return <SummaryCard figure={<ToneBadge tone={tone} />} {...texts} />;
    }
    case 'connecting':
      return <SummaryCard figure={badge} title={label} message="Connecting to the device…" />;
    case 'enterOnPhone':
      return (
        <SummaryCard figure={<Countdown deadlineMs={step.deadlineMs} />} title={instruction} />
      );
    case 'enterOnDevice':
      return (
        <SummaryCard
          figure={<Countdown deadlineMs={step.deadlineMs} />}
          title={instruction}
          message="Adding then goes on by itself."
        >
          <Text variant="readout" align="center">
            {formatInputCode(method, step.code)}
          </Text>
        </SummaryCard>
      );
    case 'checking':
      return <SummaryCard figure={badge} title={label} message="The device is checking it…" />;
  }
});
