import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { lacksOwnControls, LINK_VACANCY_LEVEL } from '../../domain/edits/linkEdits';
import { formatCount, joinDetails } from '../../domain/labels';
import { normalizeNameForMatch } from '../../domain/names';
import { describeLinkSensor } from '../../domain/planning/describeLinks';
import { createRoomLink, findLinkSensor } from '../../domain/planning/roomLinks';
import type { Group } from '../../domain/records/schemas';
import { listMotionSources, listRooms } from '../../domain/records/selectors';
import { Button } from '../../ui/inputs/Button';
import { SearchField } from '../../ui/inputs/SearchField';
import { CheckboxRow } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { Footnote } from '../../ui/rows/SectionHeader';
import { createSection, SectionListScreen } from '../../ui/screen/SectionListScreen';
import { Banner } from '../../ui/status/Banner';
import { EmptyState } from '../../ui/status/EmptyState';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { GroupRoute } from '../groups/GroupRoute';
import { UpdateWarning } from '../update/UpdateNotices';

const MAX_ROOMS_WITHOUT_SEARCH = 8;

const LinkRooms = observer(function LinkRooms({ group }: { group: Group }): ReactElement {
  const { data, groups, links, live } = useZoneSession();
  const { runAction } = useAction();
  const [query, setQuery] = useState('');
  /** The rooms whose tick differs from the stored link. */
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const leaveScreen = useLeaveConfirmation(toggledIds.length > 0);

  const storedIds = group.linkedRoomIds ?? [];
  const otherRooms = sortByName(listRooms(data).filter(({ id }) => id !== group.id));
  const isChecked = ({ id }: Group): boolean => storedIds.includes(id) !== toggledIds.includes(id);
  const searchText = normalizeNameForMatch(query);
  const members = groups.getMembers(group.id);
  const lacksOwnSensor =
    members.length > 0 && listMotionSources(data, group.id, members).length === 0;
  const getsVacancyDefault =
    !group.hasLinkVacancyDefault && lacksOwnControls(live.getIndex(), group);
  const vacancyLevel = group.vacancyLevel || (getsVacancyDefault ? LINK_VACANCY_LEVEL : 0);

  const toggleRoom = ({ id }: Group): void =>
    setToggledIds(
      toggledIds.includes(id) ? toggledIds.filter((each) => each !== id) : [...toggledIds, id],
    );
  const saveLinks = (): void => {
    links.change(group.id, {
      addedIds: toggledIds.filter((id) => !storedIds.includes(id)),
      removedIds: toggledIds.filter((id) => storedIds.includes(id)),
    });
    leaveScreen();
  };
  const renderRow = (room: Group, position: RowPosition): ReactElement => {
    const sensor = findLinkSensor(data, room, groups.getMembers(room.id));
    const link = createRoomLink(data, group, room, sensor);
    return (
      <CheckboxRow
        title={room.name}
        subtitle={describeLinkSensor(live.getIndex(), link)}
        subtitleTone={!link.sensor && isChecked(room) ? 'warning' : 'neutral'}
        position={position}
        isChecked={isChecked(room)}
        onChange={() => toggleRoom(room)}
      />
    );
  };
  const section = createSection({
    title: 'Also on while these rooms are occupied',
    items: otherRooms.filter(({ name }) => normalizeNameForMatch(name).includes(searchText)),
    getKey: (room) => room.id,
    renderRow,
  });

  return (
    <SectionListScreen
      title="Linked rooms"
      subtitle={joinDetails(
        group.name,
        `${formatCount(otherRooms.filter(isChecked).length, 'room')} selected`,
      )}
      header={
        <>
          <UpdateWarning groupIds={[group.id, ...toggledIds]} />
          {lacksOwnSensor && (
            <Banner
              tone="warning"
              message={`This room has no motion sensor. With a link, its lights ${vacancyLevel > 0 ? `drop to ${vacancyLevel}%` : 'go off'} once the linked rooms are empty, even with someone here.`}
            />
          )}
          {otherRooms.length > MAX_ROOMS_WITHOUT_SEARCH && (
            <SearchField label="Search rooms" value={query} onChangeText={setQuery} />
          )}
        </>
      }
      sections={[section]}
      empty={
        otherRooms.length === 0 ? (
          <EmptyState
            drawing="groups"
            title="No other rooms"
            message="Create the rooms beside this one, and then link them here."
          />
        ) : (
          <EmptyState drawing="scan" title="No match" message="No room has that in its name." />
        )
      }
      footer={
        otherRooms.length > 0 && (
          <Footnote>
            One sensor counts for each room, because a light can listen to only so many. After
            saving, tap a linked room to choose another.
          </Footnote>
        )
      }
      bottomActions={
        <Button
          label="Save"
          isDisabled={toggledIds.length === 0}
          onPress={() => void runAction(saveLinks)}
        />
      }
    />
  );
});

export function LinkRoomsScreen(): ReactElement {
  return <GroupRoute content={LinkRooms} />;
}
