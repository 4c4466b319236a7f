import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatList, joinDetails } from '../../domain/labels';
import type { Template } from '../../domain/templates/template';
import { Button } from '../../ui/inputs/Button';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { SegmentBar } from '../../ui/status/SegmentBar';
import { Text } from '../../ui/Text';
import { getLightGradient, isLit } from '../../ui/theme/lightColor';
import { spacing } from '../../ui/theme/tokens';
import { formatRelativeTime } from '../common/formatting';
import { RecordMenu } from '../common/RecordMenu';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useNowMs } from '../common/useNowMs';
import { listTemplateCounts } from './templateContents';

const MAX_SEGMENT_COUNT = 24;

interface TemplateCardProps {
  template: Template;
  onApply: () => void;
}

/** A template with its menu. The bar shows the colours of its default scene. */
export function TemplateCard({ template, onApply }: TemplateCardProps): ReactElement {
  const { templates } = useAppStore();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const nowMs = useNowMs();
  const { id, name, groups, scenes, createdAt } = template;
  const entries = scenes.find((scene) => scene.isDefault)?.entries ?? [];

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete the template “${name}”?`,
      message: 'Zones that you applied it to keep their settings.',
      confirmLabel: 'Delete template',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => templates.deleteTemplate(id));
  };

  return (
    <Card>
      <HStack gap="xs" align="flex-start" style={{ marginRight: -spacing.md }}>
        <VStack gap="none" fill>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="secondary">
            {joinDetails(
              ...listTemplateCounts(template).map(({ count, label }) => `${count}\u00a0${label}`),
            )}
          </Text>
        </VStack>
        <RecordMenu
          kind="Template"
          name={name}
          isInCard
          actions={[
            {
              label: 'Export',
              description: 'It holds no keys or devices, so it is safe to share',
              icon: Share,
              onPress: () => void runAction(() => templates.exportTemplate(id)),
            },
          ]}
          onRename={(newName) => templates.renameTemplate(id, newName)}
          onDelete={() => void confirmDeletion()}
        />
      </HStack>
      {entries.length > 0 && (
        <SegmentBar
          segmentColors={entries
            .slice(0, MAX_SEGMENT_COUNT)
            .map((entry) => (isLit(entry) ? getLightGradient(entry)[0] : null))}
        />
      )}
      <VStack gap="none">
        <Text variant="label">{formatList(groups.map((group) => group.name))}</Text>
        <Text variant="secondary">{`Saved ${formatRelativeTime(createdAt, nowMs)}`}</Text>
      </VStack>
      <Button
        label="Apply"
        accessibilityLabel={`Apply ${name}`}
        variant="secondary"
        size="small"
        onPress={onApply}
      />
    </Card>
  );
}
