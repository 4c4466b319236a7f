import { router } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import type { Template } from '../../domain/templates/template';
import { Button } from '../../ui/inputs/Button';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useAppStore } from '../common/storeHooks';
import { createTemplateGroupSection, listTemplateCounts } from '../templates/templateContents';
import { ImportPreviewScreen, type ImportProgress } from './ImportPreviewScreen';

interface TemplateImportScreenProps {
  progress: ImportProgress;
  template: Template;
}

export function TemplateImportScreen({
  progress,
  template,
}: TemplateImportScreenProps): ReactElement {
  const app = useAppStore();
  const isDone = progress.status === 'done';
  const showTemplates = (): void => (app.session ? navigateBack() : router.dismissTo('/templates'));
  return (
    <ImportPreviewScreen
      progress={progress}
      summary={{
        icon: LayoutTemplate,
        title: template.name,
        message: isDone
          ? 'It is in Templates, ready to apply.'
          : 'A template. No zone changes until you apply it.',
        counts: listTemplateCounts(template),
      }}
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
