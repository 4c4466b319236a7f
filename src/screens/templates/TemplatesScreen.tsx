import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import FileDown from 'lucide-react-native/icons/file-down';
import { observer } from 'mobx-react-lite';
import { useContext, useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../domain/labels';
import type { ZoneData } from '../../domain/records/zoneData';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useToast } from '../../ui/overlays/overlayContext';
import { Screen } from '../../ui/screen/Screen';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { NameSheet } from '../common/NameSheet';
import { useAppStore, ZoneSessionContext } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { TemplateCard } from './TemplateCard';

interface ZoneChoice {
  title: string;
  onSelect: (zoneId: string) => void;
}

/** Inside a zone it saves and applies to that zone. From the Zone list it asks which one. */
export const TemplatesScreen = observer(function TemplatesScreen(): ReactElement {
  const { templates, library, imports } = useAppStore();
  const session = useContext(ZoneSessionContext);
  const showToast = useToast();
  const { runAction } = useAction();
  const [zoneChoice, setZoneChoice] = useState<ZoneChoice | null>(null);
  const [zoneToSave, setZoneToSave] = useState<ZoneData | null>(null);
  const isEmpty = templates.templates.length === 0;

  const chooseZone = (choice: ZoneChoice): void => {
    if (session) choice.onSelect(session.zoneId);
    else setZoneChoice(choice);
  };
  const startSaving = (zoneId: string): void =>
    void runAction(() => {
      const { data } = library.repository.openZone(zoneId);
      if (data.groups.size > 0) return setZoneToSave(data);
      const message = `“${data.zone.name}” has no groups yet, so there is nothing to save.`;
      showToast({ message, tone: 'warning' });
    });
  const startApplying = (templateId: string): void =>
    chooseZone({
      title: 'Apply to which zone?',
      onSelect: (zoneId) =>
        router.push({ pathname: '/zones/[zoneId]/apply-template', params: { zoneId, templateId } }),
    });
  const importTemplate = (): void => void imports.pickFile('template');

  return (
    <Screen
      title="Templates"
      subtitle={isEmpty ? undefined : 'Settings are matched to a zone’s groups by name.'}
      headerActions={
        <IconButton icon={FileDown} label="Import template" onPress={importTemplate} />
      }
      bottomActions={
        <Button
          label={session ? 'Save this zone as a template' : 'Save a zone as a template'}
          onPress={() => chooseZone({ title: 'Save which zone?', onSelect: startSaving })}
        />
      }
    >
      {templates.unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(templates.unreadableCount, 'template')} can’t be opened`}
          message="The saved data is damaged, or comes from a newer version of the app. Update the app, or import the template’s file again."
        />
      )}
      {templates.templates.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          onApply={() => startApplying(template.id)}
        />
      ))}
      {isEmpty && (
        <EmptyState
          drawing="templates"
          title="No templates yet"
          message="A template carries one zone’s sensor settings, scenes and timers to the next job."
          action={{ label: 'Import a template file', icon: FileDown, onPress: importTemplate }}
        />
      )}
      {zoneChoice && (
        <OptionSheet
          {...zoneChoice}
          options={library.zones.map(({ id, name, deviceCount, groupCount }) => ({
            value: id,
            label: name,
            icon: Building,
            description: joinDetails(
              formatCount(deviceCount, 'device'),
              formatCount(groupCount, 'group'),
            ),
          }))}
          emptyMessage="This phone has no zones yet. Create one in the Zone list first."
          onClose={() => setZoneChoice(null)}
        />
      )}
      {zoneToSave && (
        <NameSheet
          title="New template"
          subtitle="It holds settings, and no keys or devices."
          label="Template name"
          initialName={templates.getDefaultName(zoneToSave)}
          onSave={(name) => templates.saveZoneAsTemplate(zoneToSave, name)}
          onClose={() => setZoneToSave(null)}
        />
      )}
    </Screen>
  );
});
