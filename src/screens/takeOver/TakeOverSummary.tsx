import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import type { TakeOverState } from '../../stores/TakeOverStore';
import { CountRow } from '../../ui/rows/CountRow';
import { ProgressCard, SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { listSectionNotes } from './describeNotes';

export function TakeOverSummary({ state }: { state: TakeOverState }): ReactElement {
  if (state.status === 'idle') {
    return (
      <SummaryCard
        figure={<ToneBadge icon={ArrowRightLeft} tone="neutral" />}
        title="First, read the devices"
        message="This starts once the app is connected. You see what is kept, changed and removed before anything happens."
      />
    );
  }
  if (state.status !== 'preview') {
    const { status, readCount, totalCount } = state;
    const titles = {
      reading: 'Reading their settings',
      stopped: 'Reading stopped',
      interrupted: 'The connection was lost',
    };
    return (
      <ProgressCard
        label="Devices read"
        count={readCount}
        total={totalCount}
        color={status === 'reading' ? undefined : 'warning'}
        title={titles[status]}
        message={
          status === 'reading'
            ? 'The lights don’t change, and the screen stays on.'
            : 'Nothing has changed. Continue to read the rest.'
        }
      />
    );
  }

  const { states, notes } = state.proposal;
  if (states.size === 0) {
    return (
      <SummaryCard
        figure={<ToneBadge tone={notes.length > 0 ? 'warning' : 'success'} />}
        title={notes.length > 0 ? 'Nothing can be taken over yet' : 'Nothing left to take over'}
        message={
          notes.length > 0
            ? 'The devices keep working as before.'
            : 'This app manages these devices.'
        }
      />
    );
  }
  return (
    <SummaryCard
      figure={<ToneBadge icon={ArrowRightLeft} tone="neutral" />}
      title={`${formatCount(states.size, 'device')} ready`}
      message="Nothing has changed yet. This is what happens to their settings."
    >
      <CountRow
        counts={[
          { label: 'kept', count: listSectionNotes(notes, 'kept').length, tone: 'success' },
          { label: 'changed', count: listSectionNotes(notes, 'changed').length, tone: 'warning' },
          { label: 'removed', count: listSectionNotes(notes, 'removed').length, tone: 'danger' },
        ]}
      />
    </SummaryCard>
  );
}
