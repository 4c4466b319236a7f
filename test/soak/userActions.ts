import { isLight, isSwitch } from '../../src/domain/devices/capabilities';
import type { Timer } from '../../src/domain/records/schemas';
import { waitFor } from '../../src/runtime/clock';
import {
  drawLight,
  drawName,
  drawSettings,
  formatDevice,
  listDevices,
  type UserAction,
} from './draws';
import { editProfiles, editRows, toggleLink } from './roomActions';
import type { SoakPhone } from './SoakPhone';
import type { SoakSite } from './SoakSite';

const SCAN_DURATION_MS = 2000;
const WALK_TEST_DURATION_MS = 20_000;
/** Far from the simulation's 10:00, so that no timer runs while the nodes are compared. */
const TIMER_TIMES = ['07:00', '18:30', '22:00'] as const;
/** Every month, January, in which the simulation runs, and two summer months. */
const TIMER_MONTHS = [undefined, 0b0000_0000_0001, 0b0000_1100_0000] as const;

/** Opens Discover, and returns one of the new devices that it lists. */
async function discoverDevice(site: SoakSite, phone: SoakPhone): Promise<string | undefined> {
  const { discovery, context } = phone.session;
  discovery.start();
  await waitFor(context.clock, SCAN_DURATION_MS);
  discovery.stop();
  return site.pick(discovery.uuids);
}

const addDevice: UserAction = (site, phone) => {
  const { discovery, groups } = phone.session;
  void site.perform(phone, 'discover', async () => {
    const uuid = await discoverDevice(site, phone);
    if (uuid === undefined) return;
    const group = site.pick(groups.list);
    site.record(`${phone.name}: add ${discovery.getDevice(uuid)?.shortId} to ${group?.name}`);
    discovery.toggleSelection(uuid);
    discovery.addSelected(group?.id ?? null);
  });
};

const replaceDevice: UserAction = (site, phone) => {
  const { discovery } = phone.session;
  const device = site.pick(listDevices(phone).filter(isLight));
  if (!device) return;
  void site.perform(phone, 'discover', async () => {
    const uuid = await discoverDevice(site, phone);
    if (uuid === undefined || !site.mesh.getNodeByUuid(uuid).isLight) return;
    const shortId = discovery.getDevice(uuid)?.shortId;
    site.record(`${phone.name}: replace ${formatDevice(device)} with ${shortId}`);
    site.abandonedDeviceKeys.add(device.node.deviceKey);
    discovery.replaceDevice(device.id, uuid);
  });
};

const removeDevice: UserAction = (site, phone) => {
  const { removal } = phone.session;
  const device = site.pick(listDevices(phone));
  if (!device || removal.getState(device.id) === 'resetting') return;
  void site.perform(phone, `remove ${formatDevice(device)}`, async () => {
    if ((await removal.remove(device.id)) === 'removed') return;
    if (site.drawBoolean()) return removal.cancel(device.id);
    site.record(`${phone.name}: force the removal of ${formatDevice(device)}`);
    site.abandonedDeviceKeys.add(device.node.deviceKey);
    removal.forceRemove(device.id);
  });
};

const retryAdding: UserAction = (site, phone) => {
  const device = site.pick(listDevices(phone).filter(({ state }) => state === 'failed'));
  if (!device) return;
  void site.perform(phone, `retry ${formatDevice(device)}`, () =>
    phone.session.addQueue.resumeDevice(device.id),
  );
};

const editDevice: UserAction = (site, phone) => {
  const { devices } = phone.session;
  const device = site.pick(listDevices(phone));
  if (!device) return;
  const isOn = site.drawBoolean();
  const [description, edit] = site.pick<[string, () => void]>([
    ['rename', () => devices.rename(device.id, `${device.name.slice(0, 20)}*`)],
    [`set disableMotion=${isOn} of`, () => devices.setDisableMotion(device.id, isOn)],
  ]);
  void site.perform(phone, `${description} ${formatDevice(device)}`, edit);
};

const editGroups: UserAction = (site, phone) => {
  const { groups } = phone.session;
  const group = site.pick(groups.list);
  const name = drawName(site, 'Room');
  if (!group || groups.list.length === 1 || site.drawBoolean(0.3)) {
    const roomType = site.pick([null, 'corridor', 'privateOffice'] as const);
    void site.perform(phone, `create ${name} (${roomType})`, () => groups.create(name, roomType));
  } else if (site.drawBoolean()) {
    void site.perform(phone, `rename ${group.name} to ${name}`, () =>
      groups.rename(group.id, name),
    );
  } else {
    void site.perform(phone, `delete ${group.name}`, () => groups.delete(group.id));
  }
};

const regroupDevice: UserAction = (site, phone) => {
  const { groups, devices } = phone.session;
  const device = site.pick(listDevices(phone));
  const group = site.pick(groups.list);
  if (!device || !group) return;
  const ids = [device.id];
  const [description, edit] = site.pick<[string, () => void]>([
    ['move to', () => devices.move(ids, group.id)],
    ['join', () => groups.changeMembers(group.id, { addedIds: ids, removedIds: [] })],
    ['leave', () => groups.changeMembers(group.id, { addedIds: [], removedIds: ids })],
  ]);
  void site.perform(phone, `${formatDevice(device)}: ${description} ${group.name}`, edit);
};

const changeSensorSettings: UserAction = (site, phone) => {
  const { groups } = phone.session;
  const group = site.pick(groups.list);
  if (!group) return;
  const settings = drawSettings(site);
  void site.perform(phone, `set ${JSON.stringify(settings)} in ${group.name}`, () =>
    groups.updateSensorSettings(group.id, settings),
  );
};

const bindButton: UserAction = (site, phone) => {
  const { switches, data } = phone.session;
  const device = site.pick(listDevices(phone).filter(isSwitch));
  const button = device && site.pick(switches.listButtons(device.id));
  const action = button && site.pick(button.actions);
  if (!device || !button || !action) return;
  const label = `button ${button.number} of ${formatDevice(device)}`;
  if (site.drawBoolean(0.2)) {
    void site.perform(phone, `unbind ${label}`, () => switches.unbind(device.id, button.number));
    return;
  }
  const targetType = action === 'recall' ? 'scene' : site.pick(['group', 'fixture'] as const);
  const lights = listDevices(phone).filter(isLight);
  const targets = { scene: data.scenes.values(), group: data.groups.values(), fixture: lights }[
    targetType
  ];
  const target = site.pick<{ id: string; name: string }>(targets);
  if (!target) return;
  const draft = { switchDeviceId: device.id, button: button.number, action, targetType };
  void site.perform(phone, `bind ${label}: ${action} ${target.name}`, () =>
    switches.bind({ ...draft, targetId: target.id }),
  );
};

const editScenes: UserAction = (site, phone) => {
  const { scenes, groups, rows, data } = phone.session;
  const scene = site.pick(data.scenes.values());
  const group = data.groups.get(scene?.roomId ?? '') ?? site.pick(groups.list);
  if (!group) return;
  const light = drawLight(site);
  const rowEntries = rows.list(group.id).map(({ id }) => ({ groupId: id, ...drawLight(site) }));
  const entries = [{ groupId: group.id, ...light }, ...rowEntries];
  const draft = { name: drawName(site, 'Scene'), entries };
  const text = `${draft.name} ${JSON.stringify(light)} in ${group.name}`;
  if (!scene || site.drawBoolean(0.3)) {
    const roomId = site.pick([undefined, group.id]);
    void site.perform(phone, `create ${text}${roomId ? ', as its own' : ''}`, () =>
      scenes.create({ ...draft, roomId }),
    );
  } else if (site.drawBoolean()) {
    void site.perform(phone, `change ${scene.name} to ${text}`, () => scenes.edit(scene.id, draft));
  } else {
    void site.perform(phone, `delete ${scene.name}`, () => scenes.delete(scene.id));
  }
};

const recallScene: UserAction = (site, phone) => {
  const { scenes, data } = phone.session;
  const scene = site.pick(data.scenes.values());
  if (scene) void site.perform(phone, `recall ${scene.name}`, () => scenes.recall(scene.id));
};

const editTimers: UserAction = (site, phone) => {
  const { timers, groups, data } = phone.session;
  const timer = site.pick(timers.list);
  const time = site.pick(TIMER_TIMES);
  if (timer && site.drawBoolean()) {
    const [description, edit] = site.pick<[string, () => void]>([
      ['delete', () => timers.delete(timer.id)],
      ['toggle', () => timers.edit(timer.id, { enabled: !timer.enabled })],
      [`move to ${time}`, () => timers.edit(timer.id, { time })],
    ]);
    void site.perform(phone, `timer at ${timer.time}: ${description}`, edit);
    return;
  }
  const action = site.pick(['on', 'off', 'recall'] as const);
  const scene = action === 'recall' ? site.pick(data.scenes.values()) : undefined;
  const rooms = action === 'recall' ? [] : groups.list.filter(() => site.drawBoolean(0.7));
  const names = [scene ?? [], rooms].flat().map(({ name }) => name);
  if (names.length === 0) return;
  const sun = site.pick<Timer['sun']>([
    undefined,
    undefined,
    { event: 'sunset', offsetMinutes: 15 },
  ]);
  const schedule = { time, sun, weekdays: 0x1f, months: site.pick(TIMER_MONTHS) };
  const targets = { sceneId: scene?.id, groupIds: rooms.map(({ id }) => id) };
  void site.perform(
    phone,
    `create a timer ${JSON.stringify(schedule)}: ${action} ${names.join()}`,
    () => timers.create({ ...schedule, action, ...targets, enabled: true }),
  );
};

const moveLocation: UserAction = (site, phone) => {
  const location = { latitude: site.pick([40, 51.5]), longitude: 0 };
  void site.perform(phone, `set the location ${JSON.stringify(location)}`, () =>
    phone.session.timers.setLocation(location),
  );
};

const editCircadian: UserAction = (site, phone) => {
  const { circadian, groups } = phone.session;
  const group = site.pick(groups.list);
  if (!group) return;
  const points = ['06:00', '20:00'].map((time) => ({ time, ...drawLight(site) }));
  const enabled = !circadian.getProfile(group.id).enabled || site.drawBoolean();
  void site.perform(phone, `save the curve of ${group.name}, enabled=${enabled}`, () =>
    circadian.save(group.id, { enabled, points }),
  );
};

const dimGroup: UserAction = (site, phone) => {
  const { lights, groups } = phone.session;
  const group = site.pick(groups.list);
  if (!group) return;
  const { level } = drawLight(site);
  void site.perform(phone, `dim ${group.name} to ${level}`, () =>
    lights.setLevel({ type: 'group', id: group.id }, level),
  );
};

const runWalkTest: UserAction = (site, phone) => {
  const { walkTest, groups, context } = phone.session;
  const group = site.pick(
    groups.list.filter((each) => walkTest.getVerdict(each).status !== 'notNeeded'),
  );
  if (!group) return;
  void site.perform(phone, `walk test in ${group.name}`, async () => {
    await walkTest.start(group.id);
    site.pick(site.mesh.nodes.filter((node) => node.hasSensor))?.triggerMotion();
    await waitFor(context.clock, WALK_TEST_DURATION_MS);
    walkTest.finish();
  });
};

const sendZone: UserAction = (site, phone) => {
  const receiver = site.pick(site.phones.filter((other) => other !== phone));
  if (receiver) void site.transferZone(phone, receiver);
};

/** An action that is listed several times is that much more likely. */
export const USER_ACTIONS: [UserAction, ...UserAction[]] = [
  addDevice,
  addDevice,
  addDevice,
  replaceDevice,
  removeDevice,
  retryAdding,
  editDevice,
  editGroups,
  editGroups,
  regroupDevice,
  regroupDevice,
  changeSensorSettings,
  changeSensorSettings,
  editRows,
  editRows,
  editProfiles,
  editProfiles,
  editProfiles,
  toggleLink,
  toggleLink,
  changeSensorSettings,
  bindButton,
  editScenes,
  editScenes,
  recallScene,
  editTimers,
  editTimers,
  moveLocation,
  editCircadian,
  dimGroup,
  runWalkTest,
  sendZone,
  sendZone,
  sendZone,
  sendZone,
];
