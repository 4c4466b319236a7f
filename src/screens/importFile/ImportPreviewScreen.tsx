import type { ReactElement, ReactNode } from 'react';
import type { IconSource } from '../../ui/Icon';
import { CountRow, type Count } from '../../ui/rows/CountRow';
import { SectionListScreen, type SectionListScreenProps } from '../../ui/screen/SectionListScreen';
import { Banner } from '../../ui/status/Banner';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { describeImportError } from './importErrorTexts';

export interface ImportProgress {
  fileName: string;
  status: 'preview' | 'applying' | 'done';
  /** Why the last attempt failed, or null. */
  error: unknown;
}

interface ImportPreviewScreenProps extends SectionListScreenProps {
  progress: ImportProgress;
  summary: { icon: IconSource; title: string; message: string; counts: Count[] };
  warnings?: ReactNode;
}

/** What a file holds, before and after it is imported. */
export function ImportPreviewScreen({
  progress: { fileName, status, error },
  summary: { icon, title, message, counts },
  warnings,
  ...screen
}: ImportPreviewScreenProps): ReactElement {
  const isDone = status === 'done';
  const badge = isDone ? <ToneBadge tone="success" /> : <ToneBadge icon={icon} tone="neutral" />;
  return (
    <SectionListScreen
      {...screen}
      title={isDone ? 'Imported' : 'Import'}
      subtitle={fileName}
      header={
        <>
          {error !== null && <Banner tone="danger" {...describeImportError(error)} />}
          <SummaryCard figure={badge} title={title} message={message}>
            <CountRow counts={counts} />
          </SummaryCard>
          {warnings}
        </>
      }
    />
  );
}
