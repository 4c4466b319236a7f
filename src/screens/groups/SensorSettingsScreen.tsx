import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { isLight } from '../../domain/devices/capabilities';
import { timesOutOnlyWithMotion } from '../../domain/devices/lightCapabilities';
import { usesMotion } from '../../domain/planning/duskToDawn';
import { getSensorBehaviour } from '../../domain/planning/groupBehaviour';
import type { MemberEdit, SensorFields } from '../../domain/edits/groupEdits';
import { applyTurnOnRule, canSwitchOn } from '../../domain/edits/turnOnMode';
import { getRoomPreset } from '../../domain/energy/presets';
import type { Device, Group, RoomType, SensorSettings } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { Button } from '../../ui/inputs/Button';
import { Row, ToggleRow } from '../../ui/rows/Row';
import type { RowPosition } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Banner } from '../../ui/status/Banner';
import { InvalidFieldCountContext, useFieldValidity } from '../../ui/values/fieldValidity';
import { sortByName } from '../common/sortByName';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { DeviceIconTile } from '../devices/DeviceIconTile';
import { SharedSettingsNotice } from '../profiles/RoomProfileSection';
import { SaveEstimate } from '../programs/SaveEstimate';
import { UpdateWarning } from '../update/UpdateNotices';
import { GroupRoute } from './GroupRoute';
import { listSensorNotices } from './sensorNotices';
import { SensorSettingsForm } from './SensorSettingsForm';

const SensorSettingsEditor = observer(function SensorSettingsEditor({
  group,
}: {
  group: Group;
}): ReactElement {
  const { groups, live, data } = useZoneSession();
  const { runAction } = useAction();
  const [areFieldsValid, changeInvalidFieldCount] = useFieldValidity();
  // Only edited fields are kept and saved, so a co-worker's change to another field survives.
  const [edits, setEdits] = useState<SensorFields>({});
  const [memberEdits, setMemberEdits] = useState<Record<string, MemberEdit>>({});

  const members = groups.getMembers(group.id);
  const lights = useMemo(() => sortByName(members.filter(isLight)), [members]);
  const draft = { ...group, ...edits };
  const isOutdoor = Boolean(group.duskToDawn ?? draft.duskToDawn);
  const notices = isOutdoor ? [] : listSensorNotices(live.getIndex(), group);
  const listedLights = usesMotion(draft) ? lights : [];
  const isMotionDisabled = (light: Device): boolean =>
    memberEdits[light.id]?.disableMotion ?? light.disableMotion;
  const editMember = ({ id }: Device, fields: Partial<MemberEdit>): void =>
    setMemberEdits({ ...memberEdits, [id]: { ...memberEdits[id], ...fields, deviceId: id } });
  const hasEdits =
    !compareShallow(draft, group) ||
    lights.some(
      (light) =>
        memberEdits[light.id]?.followsGroup || isMotionDisabled(light) !== light.disableMotion,
    );
  const leaveScreen = useLeaveConfirmation(hasEdits || !areFieldsValid);

  const saveSettings = async (): Promise<void> => {
    const saveForm = (): void => groups.saveSensorForm(group.id, edits, Object.values(memberEdits));
    if (await runAction(saveForm)) leaveScreen();
  };

  const editFields = (fields: Partial<SensorSettings>): void => {
    const { turnOnRule, ...otherEdits } = edits;
    setEdits({ ...(fields.turnOnMode ? otherEdits : edits), ...fields });
  };
  const applyPreset = (roomType: RoomType): void => {
    const preset = { ...getRoomPreset(roomType, data.zone.energyCode), roomType };
    const turnOn = applyTurnOnRule(live.getIndex(), {
      ...group,
      roomType,
      turnOnRule: 'byRoomType',
    });
    setEdits({ ...edits, ...preset, ...turnOn });
  };

  const renderLight = (light: Device, position: RowPosition): ReactElement => {
    const row = { title: light.name, leading: <DeviceIconTile device={light} />, position };
    const primaryGroup = findPrimaryGroup(data, light);
    if (primaryGroup && primaryGroup.id !== group.id && !memberEdits[light.id]?.followsGroup) {
      return (
        <Row
          {...row}
          subtitle={`Follows the settings of ${primaryGroup.name}`}
          action={
            <Button
              label="Use these"
              accessibilityLabel={`Use these settings for ${light.name}`}
              variant="secondary"
              size="small"
              onPress={() => editMember(light, { followsGroup: true })}
            />
          }
        />
      );
    }
    const disabledText = timesOutOnlyWithMotion(light)
      ? 'Motion trigger disabled, so this model has no timeout'
      : 'Motion trigger disabled';
    return (
      <ToggleRow
        {...row}
        subtitle={isMotionDisabled(light) ? disabledText : 'Disable motion trigger'}
        accessibilityLabel={`Disable motion trigger for ${light.name}`}
        isChecked={isMotionDisabled(light)}
        onChange={(disableMotion) => editMember(light, { disableMotion })}
      />
    );
  };

  return (
    <InvalidFieldCountContext value={changeInvalidFieldCount}>
      <ListScreen
        title="Sensor settings"
        subtitle={group.name}
        header={
          <>
            <UpdateWarning groupIds={[group.id]} />
            <SharedSettingsNotice room={group} />
            {notices.map((notice) => (
              <Banner key={notice} tone="warning" message={notice} />
            ))}
            <SensorSettingsForm
              groupId={group.id}
              settings={getSensorBehaviour(live.getIndex(), draft)}
              roomType={draft.roomType}
              canSwitchOn={canSwitchOn(live.getIndex(), group.id)}
              onChange={editFields}
              onRoomTypeChange={applyPreset}
            />
            {listedLights.length > 0 && (
              <>
                <SectionHeader title="Disable motion trigger" />
                <Footnote>
                  For a light by a doorway or window: motion won’t turn it on, and its sensor won’t
                  trigger the others.
                </Footnote>
              </>
            )}
          </>
        }
        items={listedLights}
        getKey={(light) => light.id}
        renderItem={renderLight}
        bottomActions={
          <>
            {hasEdits && (
              <SaveEstimate
                draft={{
                  type: 'group',
                  id: group.id,
                  fields: edits,
                  memberEdits: Object.values(memberEdits),
                }}
              />
            )}
            <Button
              label="Save"
              isDisabled={!hasEdits || !areFieldsValid}
              onPress={() => void saveSettings()}
            />
          </>
        }
      />
    </InvalidFieldCountContext>
  );
});

export function SensorSettingsScreen(): ReactElement {
  return <GroupRoute content={SensorSettingsEditor} />;
}
