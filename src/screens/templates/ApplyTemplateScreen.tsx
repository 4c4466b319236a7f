import { useLocalSearchParams } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import type { TemplateSummary } from '../../domain/templates/applyTemplate';
import { Button } from '../../ui/inputs/Button';
import { useToast } from '../../ui/overlays/overlayContext';
import { CountRow } from '../../ui/rows/CountRow';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { DeletedScreen } from '../common/DeletedScreen';
import { useAppStore, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { UpdateWarning } from '../update/UpdateNotices';
import { createTemplateGroupSection, listTemplateCounts } from './templateContents';
import { TemplateSummaryScreen } from './TemplateSummaryScreen';

/** Shows which of a template's groups the open zone has, applies it, and shows the summary. */
export const ApplyTemplateScreen = observer(function ApplyTemplateScreen(): ReactElement {
  const { templates } = useAppStore();
  const { context, data, groups } = useZoneSession();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const { runAction, isRunning } = useAction();
  const showToast = useToast();
  const [summary, setSummary] = useState<TemplateSummary | null>(null);
  // Leaving can close the zone, and with it the capacity checks that the remaining items need.
  useLeaveGuard(isRunning, () =>
    showToast({ message: 'The template is being applied. It only takes a moment.' }),
  );

  const template = templates.findTemplate(templateId);
  if (!template) return <DeletedScreen itemName="template" />;

  const zoneGroupNames = new Set(groups.list.map(({ name }) => normalizeNameForMatch(name)));
  const hasGroup = (name: string): boolean => zoneGroupNames.has(normalizeNameForMatch(name));
  const applyTemplate = (newGroupNames: string[] = []): void =>
    void runAction(async () => {
      for (const name of newGroupNames) if (!hasGroup(name)) groups.create(name, null);
      setSummary(await templates.applyTemplate(templateId, context.document));
    });
  const subtitle = `“${template.name}” to ${data.zone.name}`;
  if (summary) {
    return (
      <TemplateSummaryScreen
        subtitle={subtitle}
        summary={summary}
        isApplying={isRunning}
        onCreateGroups={applyTemplate}
      />
    );
  }

  const matchingGroups = template.groups.filter(({ name }) => hasGroup(name));
  const missingGroups = template.groups.filter(({ name }) => !hasGroup(name));
  // In a zone without groups, matching by name would skip everything.
  const isNewJob = groups.list.length === 0;
  return (
    <SectionListScreen
      title="Apply template"
      subtitle={subtitle}
      header={
        <>
          <SummaryCard
            figure={<ToneBadge icon={LayoutTemplate} tone="neutral" />}
            title={
              isNewJob
                ? 'This zone has no groups yet'
                : `${matchingGroups.length} of ${formatCount(template.groups.length, 'group matches', 'groups match')}`
            }
            message={
              isNewJob
                ? 'It gets the template’s groups, scenes and timers. Then add each room’s devices to its group.'
                : 'Groups and scenes of the same name take the template’s settings. Its other scenes and timers are added.'
            }
          >
            <CountRow counts={listTemplateCounts(template)} />
          </SummaryCard>
          <UpdateWarning action="Applying it" />
        </>
      }
      sections={[
        createTemplateGroupSection(
          isNewJob ? 'New groups' : 'Not in this zone, so skipped',
          missingGroups,
        ),
        createTemplateGroupSection('In this zone', matchingGroups),
      ]}
      bottomActions={
        isNewJob ? (
          <Button
            label={`Create ${formatCount(missingGroups.length, 'group')} and apply`}
            isBusy={isRunning}
            onPress={() => applyTemplate(missingGroups.map(({ name }) => name))}
          />
        ) : (
          <Button label="Apply template" isBusy={isRunning} onPress={() => applyTemplate()} />
        )
      }
    />
  );
});
