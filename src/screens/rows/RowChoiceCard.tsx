import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Device, Group } from '../../domain/records/schemas';
import { listOtherOutputs } from '../../domain/records/selectors';
import { Chip } from '../../ui/inputs/Chip';
import { Card } from '../../ui/rows/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useZoneSession } from '../common/storeHooks';
import { useFlashing } from './useFlashing';

interface RowChoiceCardProps {
  light: Device;
  rows: Group[];
  /** Null takes the light out of its row. */
  onChoose: (rowId: string | null) => void;
}

/** Flashes a light, and asks which row it is in. */
export const RowChoiceCard = observer(function RowChoiceCard({
  light,
  rows,
  onChoose,
}: RowChoiceCardProps): ReactElement {
  const { connectionState, data } = useZoneSession();
  const didAnswer = useFlashing(light.id);
  const describeFlashing = (): string => {
    if (connectionState !== 'connected') return 'It flashes once the app is connected.';
    if (didAnswer === null) return 'Asking it to flash…';
    if (!didAnswer) return 'It isn’t answering. Check its power.';
    return listOtherOutputs(data, light).length > 0
      ? 'It is flashing now, with the other outputs of its device.'
      : 'It is flashing now.';
  };
  return (
    <Card>
      <VStack gap="none" aria-live="polite">
        <Text variant="row">{`Which row is “${light.name}” in?`}</Text>
        <Text variant="secondary" color={didAnswer === false ? 'warning' : undefined}>
          {describeFlashing()}
        </Text>
      </VStack>
      <HStack wrap gap="xs" style={{ columnGap: spacing.sm }}>
        {rows.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`Put in ${name}`}
            isRaised
            onPress={() => onChoose(id)}
          />
        ))}
        <Chip label="No row" isRaised onPress={() => onChoose(null)} />
      </HStack>
    </Card>
  );
});
