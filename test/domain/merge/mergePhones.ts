import { editScene } from '../../../src/domain/edits/sceneEdits';
import { createPopulatedPhone } from '../../support/DataPhone';

export const HOUR_MS = 3_600_000;

/** The clock of `later` is three hours ahead of that of `earlier`. */
export function createTwoPhones() {
  const earlier = createPopulatedPhone();
  const later = earlier.createPeer(2);
  later.setTime(earlier.clock.getTimeMs() + 3 * HOUR_MS);
  const [office, corridor] = earlier.data.groups.values();
  const [light] = earlier.data.devices.values();
  const [scene] = earlier.data.scenes.values();
  return { earlier, later, office, corridor, light, scene };
}

/** Three peers of `creator`, each with a clock one hour ahead of the previous one's. */
export function createThreePeers(creator) {
  return [1, 2, 3].map((hourCount) => {
    const peer = creator.createPeer(10 + hourCount);
    peer.setTime(creator.clock.getTimeMs() + hourCount * HOUR_MS);
    return peer;
  });
}

export function setSceneLevel(phone, { id, name, entries }, group, level) {
  const entry = { groupId: group.id, level, cctK: 3000 };
  phone.commit(...editScene(phone.data, id, { name, entries: [...entries, entry] }));
}

export function listConflicts(receiver, sender) {
  return receiver.planImport(sender.exportZone()).preview.editConflicts;
}

/** Answers every conflict with `source`. */
export function importChoosing(receiver, sender, source) {
  const choices = new Map(listConflicts(receiver, sender).map(({ key }) => [key, source]));
  receiver.importZone(sender.exportZone(), choices);
}

/** The zone of each phone after it has imported the other two files a day later, in each order. */
export function mergeInEveryOrder(phones) {
  return phones.flatMap((phone) => {
    const files = phones.filter((other) => other !== phone).map((other) => other.exportZone());
    return [files, files.toReversed()].map((orderedFiles) => {
      const receiver = phone.restart();
      receiver.setTime(phone.clock.getTimeMs() + 24 * HOUR_MS);
      for (const file of orderedFiles) receiver.importZone(file);
      return receiver.data;
    });
  });
}
