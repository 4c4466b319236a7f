import type { ReactElement } from 'react';
import { formatCount } from '../../domain/labels';
import { useConfirmation } from '../../ui/overlays/overlayContext';
import { useDeviceNavigation } from '../devices/useDeviceNavigation';
import { NoticeCard } from './NoticeCard';

/** Offers to configure devices that came from another app's file. */
export function TakeOverNotice({ deviceIds }: { deviceIds: string[] }): ReactElement | null {
  const requestConfirmation = useConfirmation();
  const { resumeAdding } = useDeviceNavigation();
  if (deviceIds.length === 0) return null;

  const subject = formatCount(deviceIds.length, 'device');
  const confirmTakeOver = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Take over ${subject}?`,
      message:
        'This zone’s sensor settings, buttons, scenes and timers replace the ones from the other app.',
      confirmLabel: 'Take over',
    });
    if (isConfirmed) resumeAdding(deviceIds);
  };
  return (
    <NoticeCard
      tone="neutral"
      title="Set up by another app"
      message="This app changes no setting in a device until you take it over."
      actions={[{ label: `Take over ${subject}`, onPress: () => void confirmTakeOver() }]}
    />
  );
}
