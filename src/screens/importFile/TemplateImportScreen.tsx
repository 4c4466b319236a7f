import { router } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import type { Template } from '../../domain/templates/template';
import { Banner, TONE_ICONS } from '../../ui/status/Banner';
import { Button } from '../../ui/inputs/Button';
import { CountRow } from '../../ui/rows/CountRow';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { SectionListScreen } from '../../ui/screen/SectionListScreen';
import { SummaryCard, ToneBadge } from '../../ui/status/SummaryCard';
import { useAppStore } from '../common/storeHooks';
import { createTemplateGroupSection, listTemplateCounts } from '../templates/templateContents';
import { describeImportError } from './importErrorTexts';

interface TemplateImportScreenProps {
  fileName: string;
  template: Template;
  status: 'preview' | 'applying' | 'done';
  /** Why the last attempt failed, or null. */
  error: unknown;
}

export function TemplateImportScreen({
  fileName,
  template,
  status,
  error,
}: TemplateImportScreenProps): ReactElement {
  const app = useAppStore();
  const isDone = status === 'done';
  const showTemplates = (): void => (app.session ? navigateBack() : router.dismissTo('/templates'));
  return (
    <SectionListScreen
      title={isDone ? 'Imported' : 'Import'}
      subtitle={fileName}
      header={
        <>
          {error !== null && <Banner tone="danger" {...describeImportError(error)} />}
          <SummaryCard
            figure={
              <ToneBadge
                icon={isDone ? TONE_ICONS.success : LayoutTemplate}
                tone={isDone ? 'success' : 'neutral'}
              />
            }
            title={template.name}
            message={
              isDone
                ? 'It is in Templates, ready to apply.'
                : 'A template. No zone changes until you apply it.'
            }
          >
            <CountRow counts={listTemplateCounts(template)} />
          </SummaryCard>
        </>
      }
      sections={[createTemplateGroupSection('Groups', template.groups)]}
      bottomActions={
        isDone ? (
          <Button label="Done" onPress={showTemplates} />
        ) : (
          <Button label="Import template" onPress={() => void app.imports.apply()} />
        )
      }
    />
  );
}
