import type { ReactElement } from 'react';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import { NoticeCard } from '../findings/NoticeCard';

export function UnsupportedNotice({ onRemove }: { onRemove: () => void }): ReactElement {
  return (
    <NoticeCard
      tone="warning"
      icon={DEVICE_TYPE_ICONS.unsupported}
      title="This app can’t control it"
      message="It offers no standard light, switch or sensor. If it needs activating, remove it here and open its maker’s app. Then reset it and add it again."
      actions={[{ label: 'Remove', onPress: onRemove }]}
    />
  );
}
