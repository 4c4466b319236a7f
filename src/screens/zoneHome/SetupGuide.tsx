import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatCount, formatList } from '../../domain/labels';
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
  walkTest: { title: 'Walk-test the rooms', description: 'See the lights come on and time out' },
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
  const { nextStep } = setupGuide;
  if (nextStep === null) return null;
  const {
    steps,
    ungroupedLightCount,
    unboundSwitch,
    unsetGroup,
    untestedGroups,
    checkProblemCount,
  } = setupGuide;

  const groupToSet = unsetGroup ?? groups.list[0];
  const openBehaviour = (): void => {
    if (unboundSwitch) openScreen('devices', unboundSwitch.id, 'buttons');
    else if (groupToSet) openScreen('groups', groupToSet.id, 'sensors');
    else onCreateGroup();
  };
  const openWalkTest = (): void => {
    const group = untestedGroups[0] ?? groups.list[0];
    if (group) openScreen('groups', group.id, 'walk-test');
    else onCreateGroup();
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
    walkTest: openWalkTest,
    handOver: () => openScreen('report'),
  };
  const describeStep = (step: SetupStep): string => {
    if (step === 'group' && ungroupedLightCount > 0) {
      return `${formatCount(ungroupedLightCount, 'light is', 'lights are')} in no group`;
    }
    if (step === 'behaviour' && unboundSwitch) return `${unboundSwitch.name} controls nothing yet`;
    if (step === 'behaviour' && unsetGroup) return `Choose a room type for ${unsetGroup.name}`;
    if (step === 'check' && checkProblemCount > 0) {
      return formatCount(checkProblemCount, 'device needs attention', 'devices need attention');
    }
    if (step === 'walkTest' && untestedGroups.length > 0) {
      return `Still to pass: ${formatList(
        untestedGroups.map(({ name }) => name),
        2,
      )}`;
    }
    return STEP_TEXTS[step].description;
  };
  const doneCount = steps.filter((step) => setupGuide.isStepDone(step)).length;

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
            progress={doneCount / steps.length}
            text={`${doneCount}/${steps.length}`}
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
          {steps.map((step, index) => {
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
