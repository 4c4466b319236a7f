// The user actions on rows, profiles and linked rooms.
import { isLight } from '../../src/domain/devices/capabilities';
import { drawName, drawSettings, formatDevice, listDevices, type UserAction } from './draws';

/** Adds a row with a light in it, moves a light between rows, or deletes a row. */
export const editRows: UserAction = (site, phone) => {
  const { groups, rows, data } = phone.session;
  const light = site.pick(listDevices(phone).filter(isLight));
  const room = data.groups.get(light?.groupIds[0] ?? '');
  if (!light || !room) return;
  const row = site.pick(rows.list(room.id));
  const name = drawName(site, 'Row');
  const createRow: [string, () => void] = [
    `put ${formatDevice(light)} in the new ${name}`,
    () => rows.moveLights([light.id], rows.create(room.id, name)),
  ];
  const [description, edit] = row
    ? site.pick<[string, () => void]>([
        createRow,
        [`put ${formatDevice(light)} in ${row.name}`, () => rows.moveLights([light.id], row.id)],
        [`put ${formatDevice(light)} in no row`, () => rows.moveLights([light.id], null)],
        [`delete ${row.name}`, () => groups.delete(row.id)],
      ])
    : createRow;
  void site.perform(phone, `${room.name}: ${description}`, edit);
};

export const editProfiles: UserAction = (site, phone) => {
  const { groups, profiles } = phone.session;
  const room = site.pick(groups.list);
  const profile = site.pick(profiles.list);
  if (!room) return;
  if (!profile || site.drawBoolean(0.15)) {
    const name = drawName(site, 'Profile');
    void site.perform(phone, `save ${room.name} as ${name}`, () =>
      profiles.saveRoom(room.id, name),
    );
    return;
  }
  const profileId = profile.id;
  const roomIds = groups.list.map(({ id }) => id);
  const settings = drawSettings(site);
  const [description, edit] = site.pick<[string, () => unknown]>([
    [`apply to ${room.name}`, () => profiles.apply(profileId, [room.id])],
    ['apply to every room', () => profiles.apply(profileId, roomIds)],
    [
      `set ${JSON.stringify(settings)}`,
      () => profiles.commit({ type: 'edit', profileId, draft: { ...profile, ...settings } }),
    ],
    site.pick<[string, () => unknown]>([
      [`unlink ${room.name}`, () => profiles.unlink(room.id)],
      ['delete', () => profiles.delete(profileId)],
    ]),
  ]);
  void site.perform(phone, `${profile.name}: ${description}`, edit);
};

export const toggleLink: UserAction = (site, phone) => {
  const { groups, links } = phone.session;
  const room = site.pick(groups.list);
  const other = site.pick(groups.list.filter((each) => each !== room));
  if (!room || !other) return;
  const isLinked = room.linkedRoomIds?.includes(other.id);
  const ids = [other.id];
  const change = isLinked ? { addedIds: [], removedIds: ids } : { addedIds: ids, removedIds: [] };
  void site.perform(phone, `${room.name}: ${isLinked ? 'unlink' : 'link'} ${other.name}`, () =>
    links.change(room.id, change),
  );
};
