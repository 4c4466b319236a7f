import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import type { TemplateSummary } from '../../domain/templates/applyTemplate';
import { Button } from '../../ui/inputs/Button';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useClockTimeFormat } from '../common/formatting';
import { SavedStatus } from '../common/SavedStatus';
import { useZoneSession } from '../common/storeHooks';
import { useZonePath } from '../common/useZonePath';
import { createAppliedItemSection, createSkippedItemSection } from './templateItemSections';

const SavedInDevices = observer(function SavedInDevices(): ReactElement {
  const { sync } = useZoneSession();
  return <SavedStatus counts={sync.counts} noun="device" />;
});

interface TemplateSummaryScreenProps {
  subtitle: string;
  summary: TemplateSummary;
  isApplying: boolean;
  onCreateGroups: () => void;
}

/** What a template applied, and what it skipped and why. */
export function TemplateSummaryScreen({
  subtitle,
  summary: { applied, skipped },
  isApplying,
  onCreateGroups,
}: TemplateSummaryScreenProps): ReactElement {
  const getPath = useZonePath();
  const timeFormat = useClockTimeFormat();
  const tone = skipped.length === 0 ? 'success' : 'warning';
  const missingGroupCount = skipped.filter(
    ({ kind, reason }) => kind === 'group' && reason.code === 'groupNotFound',
  ).length;
  const hasChanges = applied.some(({ hasChanged }) => hasChanged);

  return (
    <SectionListScreen
      title="Template applied"
      subtitle={subtitle}
      header={
        <SummaryCard
          figure={<ToneBadge tone={tone} />}
          title={joinDetails(`${applied.length}\u00a0applied`, `${skipped.length}\u00a0skipped`)}
          message={
            hasChanges
              ? 'The lights get the changes while this zone is open.'
              : 'Nothing in the zone changed.'
          }
        >
          {hasChanges && <SavedInDevices />}
        </SummaryCard>
      }
      sections={[
        createSkippedItemSection(skipped, timeFormat),
        createAppliedItemSection(applied, timeFormat),
      ]}
      bottomActions={
        <>
          {missingGroupCount > 0 && (
            <Button
              label={`Create ${formatCount(missingGroupCount, 'missing group')}`}
              variant="secondary"
              isBusy={isApplying}
              onPress={onCreateGroups}
            />
          )}
          <Button label="Show zone" onPress={() => router.dismissTo(getPath())} />
        </>
      }
    />
  );
}
