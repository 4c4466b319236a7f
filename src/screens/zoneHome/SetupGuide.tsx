import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { SETUP_STEPS, type SetupStep } from '../../stores/SetupGuideStore';
import { IconTile } from '../../ui/IconTile';
import { Button } from '../../ui/inputs/Button';
import { IconButton } from '../../ui/inputs/IconButton';
import { Row } from '../../ui/rows/Row';
import { RowGroup, RowSurface } from '../../ui/rows/RowGroup';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useOpenScreen } from '../common/useZonePath';

const STEP_TEXTS: Record<SetupStep, { title: string; description: string }> = {
  add: { title: 'Add lights', description: 'Sensors and switches too' },
  group: { title: 'Group them', description: 'One group for each room' },
  behaviour: { title: 'Set sensors and switches', description: 'Timeouts, levels and buttons' },
  check: { title: 'Check the work', description: 'Test every device' },
  handOver: { title: 'Hand over', description: 'Send the owner a report' },
};

/** The steps of a first job, before the zone has anything to show. */
export function SetupOutline(): ReactElement {
  return (
    <RowGroup>
      {SETUP_STEPS.map((step, index) => (
        <Row
          key={step}
          title={STEP_TEXTS[step].title}
          subtitle={STEP_TEXTS[step].description}
          leading={<IconTile icon={String(index + 1)} size={32} />}
        />
      ))}
    </RowGroup>
  );
}

/** The next step of setting up the zone. It unfolds to all the steps. */
export const SetupGuide = observer(function SetupGuide({
  onCreateGroup,
}: {
  onCreateGroup: () => void;
}): ReactElement | null {
  const { zoneId, setupGuide, groups } = useZoneSession();
  const openScreen = useOpenScreen();
  const { runAction } = useAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const { nextStep, ungroupedLightCount, unboundSwitch } = setupGuide;
  if (nextStep === null) return null;

  const groupToSet = groups.list.find(({ roomType }) => roomType === null) ?? groups.list[0];
  const openBehaviour = (): void => {
    if (unboundSwitch) openScreen('devices', unboundSwitch.id, 'buttons');
    else if (groupToSet) openScreen('groups', groupToSet.id, 'sensors');
    else onCreateGroup();
    // The standard settings may suit the room as they are, so seeing them completes this step.
    void runAction(() => setupGuide.markStepDone('behaviour'));
  };
  const openUngroupedDevices = (): void =>
    router.navigate({
      pathname: '/zones/[zoneId]/devices',
      params: { zoneId, filter: 'ungrouped' },
    });
  const stepActions: Record<SetupStep, () => void> = {
    add: () => openScreen('discover'),
    group: groups.list.length === 0 ? onCreateGroup : openUngroupedDevices,
    behaviour: openBehaviour,
    check: () => openScreen('check-devices'),
    handOver: () => openScreen('report'),
  };
  const describeStep = (step: SetupStep): string => {
    if (step === 'group' && ungroupedLightCount > 0) {
      return `${formatCount(ungroupedLightCount, 'light is', 'lights are')} in no group`;
    }
    if (step === 'behaviour' && unboundSwitch) return `${unboundSwitch.name} controls nothing yet`;
    return STEP_TEXTS[step].description;
  };
  const doneCount = SETUP_STEPS.filter((step) => setupGuide.isStepDone(step)).length;

  return (
    <RowGroup>
      <Row
        title={`Next: ${STEP_TEXTS[nextStep].title}`}
        subtitle={describeStep(nextStep)}
        hasChevron={false}
        onPress={stepActions[nextStep]}
        leading={
          <ProgressRing
            label="Setup"
            size={44}
            progress={doneCount / SETUP_STEPS.length}
            text={`${doneCount}/${SETUP_STEPS.length}`}
          />
        }
        action={
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={isExpanded ? 'Show fewer steps' : 'Show all steps'}
            variant="raised"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <>
          {SETUP_STEPS.map((step, index) => {
            const isDone = setupGuide.isStepDone(step);
            return (
              <Row
                key={step}
                title={STEP_TEXTS[step].title}
                subtitle={isDone ? 'Done' : describeStep(step)}
                leading={
                  <IconTile
                    icon={isDone ? Check : String(index + 1)}
                    tone={isDone ? 'success' : 'neutral'}
                    size={44}
                  />
                }
                onPress={stepActions[step]}
              />
            );
          })}
          <RowSurface>
            <Button
              label="Hide this guide"
              variant="plain"
              size="small"
              onPress={() => void runAction(() => setupGuide.hideGuide())}
            />
          </RowSurface>
        </>
      )}
    </RowGroup>
  );
});
