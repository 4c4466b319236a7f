import FolderOpen from 'lucide-react-native/icons/folder-open';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../ui/inputs/Button';
import { useToast } from '../../ui/overlays/overlayContext';
import { Screen } from '../../ui/screen/Screen';
import { navigateBack } from '../../ui/screen/ScreenFrame';
import { useLeaveGuard } from '../../ui/screen/useLeaveGuard';
import { EmptyState } from '../../ui/status/EmptyState';
import { SummaryCard } from '../../ui/status/SummaryCard';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useAppStore } from '../common/storeHooks';
import { describeImportError } from './importErrorTexts';
import { TemplateImportScreen } from './TemplateImportScreen';
import { ZoneImportScreen } from './ZoneImportScreen';

export const ImportScreen = observer(function ImportScreen(): ReactElement {
  const { imports } = useAppStore();
  const { colors } = useTheme();
  const { state } = imports;
  const showToast = useToast();

  useEffect(() => () => imports.dismiss(), [imports]);
  useLeaveGuard(state.status === 'applying', () =>
    showToast({ message: 'The import is finishing. It only takes a moment.' }),
  );

  switch (state.status) {
    case 'idle':
      return (
        <Screen
          title="Import"
          bottomActions={
            <Button
              label="Choose file"
              icon={FolderOpen}
              onPress={() => void imports.pickFile('zone')}
            />
          }
        >
          <EmptyState
            drawing="zones"
            title="Bring in a zone"
            message="Choose a co-worker’s zone file, a backup, or a mesh configuration database from another app. You see what changes before anything does."
          />
        </Screen>
      );
    case 'reading':
      return (
        <Screen
          title="Import"
          subtitle={state.fileName}
          bottomActions={<Button label="Cancel" variant="secondary" onPress={navigateBack} />}
        >
          <SummaryCard
            figure={<ActivityIndicator size="large" color={colors.textSecondary} />}
            title="Reading the file…"
            message="Nothing changes until you confirm."
          />
        </Screen>
      );
    case 'failed': {
      const { title, message } = describeImportError(state.error);
      return (
        <Screen
          title="Import"
          subtitle={state.fileName}
          bottomActions={
            <Button
              label="Choose another file"
              icon={FolderOpen}
              onPress={() => void imports.pickFile()}
            />
          }
        >
          <EmptyState
            drawing="problem"
            title={title}
            message={`${message} Nothing on this phone has changed.`}
          />
        </Screen>
      );
    }
    default: {
      const { fileName, preview, status } = state;
      const progress = { fileName, status, error: state.status === 'preview' ? state.error : null };
      return preview.kind === 'template' ? (
        <TemplateImportScreen progress={progress} template={preview.template} />
      ) : (
        <ZoneImportScreen progress={progress} preview={preview} />
      );
    }
  }
});
