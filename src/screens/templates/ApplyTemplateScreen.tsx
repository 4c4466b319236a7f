import { useLocalSearchParams } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import type { TemplateSummary } from '../../domain/templates/applyTemplate';
import type { TemplatePreview } from '../../domain/templates/previewTemplate';
import { Button } from '../../ui/inputs/Button';
import { useToast } from '../../ui/overlays/overlayContext';
import { CountRow } from '../../ui/rows/CountRow';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { Banner } from '../../ui/status/Banner';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { DeletedScreen } from '../common/DeletedScreen';
import { useClockTimeFormat } from '../common/formatting';
import { useAppStore, useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getErrorMessage } from '../errors/errorMessages';
import { createChangeSections, listChangeCounts } from '../importFile/importSections';
import { UpdateWarning } from '../update/UpdateNotices';
import { createSkippedItemSection } from './templateItemSections';
import { TemplateSummaryScreen } from './TemplateSummaryScreen';
import { useTemplatePreview } from './useTemplatePreview';

function describePreview(preview: TemplatePreview, isNewJob: boolean): string {
  if (isNewJob) {
    return 'It gets the template’s groups, scenes and timers. Then add each room’s devices to its group.';
  }
  return listChangeCounts(preview).some(({ count }) => count > 0)
    ? 'Groups and scenes match by name. Only what is listed below changes.'
    : 'Applying it changes nothing in this zone.';
}

/** Shows what a template would change in the open zone, applies it, and shows the summary. */
export const ApplyTemplateScreen = observer(function ApplyTemplateScreen(): ReactElement {
  const { templates } = useAppStore();
  const { context, data, groups } = useZoneSession();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const { runAction, isRunning } = useAction();
  const showToast = useToast();
  const [summary, setSummary] = useState<TemplateSummary | null>(null);
  const { colors } = useTheme();
  const timeFormat = useClockTimeFormat();
  // In a zone without groups, matching by name would skip everything.
  const [isNewJob] = useState(groups.list.length === 0);
  const result = useTemplatePreview(templateId, isNewJob);
  // Leaving can close the zone, and with it the capacity checks that the remaining items need.
  useLeaveGuard(isRunning, () =>
    showToast({ message: 'The template is being applied. It only takes a moment.' }),
  );

  const template = templates.findTemplate(templateId);
  if (!template) return <DeletedScreen itemName="template" />;

  const applyTemplate = (createsGroups: boolean): void =>
    void runAction(async () =>
      setSummary(await templates.applyTemplate(templateId, context.document, { createsGroups })),
    );
  const subtitle = `“${template.name}” to ${data.zone.name}`;
  if (summary) {
    return (
      <TemplateSummaryScreen
        subtitle={subtitle}
        summary={summary}
        isApplying={isRunning}
        onCreateGroups={() => applyTemplate(true)}
      />
    );
  }

  const preview = result && 'preview' in result ? result.preview : undefined;
  const zoneGroupNames = new Set(groups.list.map(({ name }) => normalizeNameForMatch(name)));
  const matchCount = template.groups.filter(({ name }) =>
    zoneGroupNames.has(normalizeNameForMatch(name)),
  ).length;
  const groupCount = template.groups.length;
  const sections = preview
    ? [
        ...createChangeSections(preview, {
          getName: preview.getName,
          formatTime: timeFormat.formatValue,
        }),
        createSkippedItemSection(preview.skipped, timeFormat),
      ]
    : [];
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
                : `${matchCount} of ${formatCount(groupCount, 'group matches', 'groups match')}`
            }
            message={preview && describePreview(preview, isNewJob)}
          >
            {preview && <CountRow counts={listChangeCounts(preview)} />}
            {!result && (
              <ActivityIndicator
                aria-label="Working out the changes"
                color={colors.textSecondary}
              />
            )}
          </SummaryCard>
          {result && 'error' in result && (
            <Banner
              tone="danger"
              title="The template can’t be applied"
              message={getErrorMessage(result.error)}
            />
          )}
          <UpdateWarning action="Applying it" />
        </>
      }
      sections={sections}
      bottomActions={
        <Button
          label={
            isNewJob ? `Create ${formatCount(groupCount, 'group')} and apply` : 'Apply template'
          }
          isBusy={isRunning}
          isDisabled={!preview}
          onPress={() => applyTemplate(isNewJob)}
        />
      }
    />
  );
});
