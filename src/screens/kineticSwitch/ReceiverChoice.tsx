import RadioTower from 'lucide-react-native/icons/radio-tower';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatSwitchAddress } from '../../domain/kinetic/label';
import { isInGroup, listFreeReceivers, type Receiver } from '../../domain/kinetic/receivers';
import { joinDetails } from '../../domain/labels';
import { findPrimaryGroup } from '../../domain/records/selectors';
import type { ZoneData } from '../../domain/records/zoneData';
import { PickerRow } from '../../ui/rows/PickerRow';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { Banner } from '../../ui/status/Banner';
import { useZoneSession } from '../common/storeHooks';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import type { ReceiverSearch } from './useReceiverSearch';

const STATUS_TEXTS = {
  disconnected: 'Waiting for a connection',
  searching: 'Checking that it is free…',
  noAnswer: 'No answer',
};

function describeReceiver(data: ZoneData, { host, rockerCount }: Receiver): string {
  return joinDetails(
    findPrimaryGroup(data, host)?.name ?? 'No group',
    rockerCount === 1 ? 'One rocker only' : 'Both rockers',
  );
}

interface ReceiverChoiceProps {
  search: ReceiverSearch;
  groupId: string | null;
}

function ReceiverNotice({ search, groupId }: ReceiverChoiceProps): ReactElement | null {
  const { status, offer, chosen, retry } = search;
  if (status === 'noAnswer') {
    return (
      <Banner
        tone="danger"
        title={chosen ? 'This light didn’t answer' : 'No free light answered'}
        message="Check the power and move closer, or choose another light."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (offer?.foreignAddress) {
    return (
      <Banner
        tone="warning"
        title="It already has a switch"
        message={`Switch ${formatSwitchAddress(offer.foreignAddress)} isn’t in this zone, and stops working if you replace it. To keep it, choose another light.`}
      />
    );
  }
  if (!offer || groupId === null || isInGroup(offer.receiver, groupId)) return null;
  return (
    <Banner
      title="This light is in another room"
      message="Walls shorten the switch’s range, so test it from where it will be mounted."
    />
  );
}

/** The light that will receive a switch: the app's choice, which the user can change. */
export const ReceiverChoice = observer(function ReceiverChoice({
  search,
  groupId,
}: ReceiverChoiceProps): ReactElement {
  const { data } = useZoneSession();
  const { status, offer, chosen } = search;
  const receivers = listFreeReceivers(data, groupId);
  const shown = offer?.receiver ?? chosen;
  const placeholder = status === 'searching' ? 'Finding a light' : 'Choose a light';
  return (
    <>
      <SectionHeader title="Received by" />
      <RowGroup>
        <PickerRow
          icon={RadioTower}
          title={shown?.host.name ?? placeholder}
          subtitle={
            status === 'found' ? shown && describeReceiver(data, shown) : STATUS_TEXTS[status]
          }
          picker={{
            title: 'Receiving light',
            subtitle: 'These support EnOcean, and have no switch of this zone.',
            options: receivers.map((receiver) => ({
              value: receiver.elementAddress,
              label: receiver.host.name,
              description: describeReceiver(data, receiver),
              icon: DEVICE_TYPE_ICONS[receiver.host.type],
            })),
            selectedValue: shown?.elementAddress,
            onSelect: (address) => {
              const receiver = receivers.find(({ elementAddress }) => elementAddress === address);
              if (receiver) search.choose(receiver);
            },
          }}
        />
      </RowGroup>
      <ReceiverNotice search={search} groupId={groupId} />
      <Footnote>
        This light passes each press on to the others. It needs constant power, and to be within
        about 10 m of the switch.
      </Footnote>
    </>
  );
});
