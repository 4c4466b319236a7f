import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatList } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { ZoneSession } from '../../stores/ZoneSession';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { ProgressRing } from '../../ui/status/ProgressRing';
import { Text } from '../../ui/Text';
import { useZoneSession } from '../common/storeHooks';
import { NoticeCard } from './NoticeCard';
import { describeReplayListProblem, IGNORES_PHONE_TEXT } from './replayListTexts';
import { useReplayListActions } from './useReplayListActions';

const STATES_BY_URGENCY = ['renewalPending', 'overfull', 'full'] as const;
const MAX_NAME_COUNT = 2;

function isIgnoringPhone({ diagnostics }: ZoneSession, device: Device): boolean {
  return diagnostics
    .listFindings(device.id)
    .some((finding) => finding.kind === 'noResponse' && finding.cause === 'replayListFull');
}

function listNames(devices: Device[]): string {
  return formatList(
    devices.map(({ name }) => name),
    MAX_NAME_COUNT,
  );
}

export const RenewalProgressCard = observer(function RenewalProgressCard(): ReactElement | null {
  const { progress } = useZoneSession().replayLists;
  if (progress === null) return null;
  const { doneCount, totalCount } = progress;
  return (
    <Card>
      <HStack>
        <ProgressRing
          label="Lights cleared"
          size={60}
          progress={doneCount / totalCount}
          text={`${doneCount}/${totalCount}`}
        />
        <VStack gap="none" fill>
          <Text variant="row">Clearing the lights’ memory</Text>
          <Text variant="secondary">
            Each is reset and added again with its settings. Stay near them, and keep the app open.
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
});

/** The most urgent replay list problem among `devices`, with its way out. */
export const ReplayListNotice = observer(function ReplayListNotice({
  devices,
  navigation,
}: {
  devices: Device[];
  navigation?: 'push' | 'replace';
}): ReactElement | null {
  const session = useZoneSession();
  const { replayLists } = session;
  const { listRenewActions, listInheritActions } = useReplayListActions(navigation);
  const lights = devices.filter((device) => replayLists.getProblem(device));
  if (lights.length > 0 && replayLists.progress !== null) return <RenewalProgressCard />;

  const ignoringLights = lights.filter((light) => isIgnoringPhone(session, light));
  if (ignoringLights[0]) {
    return (
      <NoticeCard
        {...IGNORES_PHONE_TEXT}
        tone="danger"
        caption={listNames(ignoringLights)}
        actions={listInheritActions(ignoringLights[0])}
      />
    );
  }

  const [problem] = STATES_BY_URGENCY.flatMap((state) =>
    lights
      .flatMap((light) => replayLists.getProblem(light) ?? [])
      .filter((each) => each.state === state),
  );
  if (problem === undefined) return null;
  return (
    <NoticeCard
      {...describeReplayListProblem(problem)}
      caption={listNames(lights)}
      actions={listRenewActions(lights)}
    />
  );
});
