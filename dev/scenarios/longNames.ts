import { EVERY_DAY } from '../../src/domain/programs/localTime';
import type { ZoneSession } from '../../src/stores/ZoneSession';
import { addKineticSwitch, planKineticSwitches } from './kineticSwitches';
import { planDevices, type RoomPlan, type SitePlan } from './sitePlan';

export const LONG_NAMES = {
  germanGroup: 'Besprechungsraumbeleuchtungsring',
  japaneseGroup: '東京本社ビル十二階南側大会議室および役員応接室の天井照明グループ',
  arabicGroup: 'قاعة الاجتماعات الكبرى في الطابق',
  hindiGroup: 'दूसरी मंज़िल का मुख्य सम्मेलन कक्ष और स्वागत क्षेत्र',
  russianLight: 'Светильник над столом у окна № 1',
  switch: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
  kineticSwitch: 'Wandtaster Besprechungsraumtüren',
  scene: 'Παρουσίαση στη μεγάλη αίθουσα 12',
};

const ROOMS: RoomPlan[] = [
  {
    name: LONG_NAMES.germanGroup,
    roomType: 'conferenceRoom',
    light: { level: 60, cctK: 3000 },
    devices: [
      { kind: 'fixture', name: LONG_NAMES.russianLight },
      { kind: 'wallSwitch', name: LONG_NAMES.switch },
    ],
  },
  {
    name: LONG_NAMES.japaneseGroup,
    roomType: 'openOffice',
    light: { level: 90, cctK: 5000 },
    devices: planDevices(
      'fixture',
      '大会議室の窓側にある調光対応の埋め込み式ダウンライト照明器具',
      2,
    ).map((device) => ({ ...device, proxyRockerCount: 2 })),
  },
  {
    name: LONG_NAMES.arabicGroup,
    roomType: 'corridor',
    light: null,
    devices: planDevices('fixture', 'مصباح السقف بجانب النافذة رقم', 2),
  },
  {
    name: LONG_NAMES.hindiGroup,
    roomType: 'storage',
    light: { level: 40, cctK: 2700 },
    devices: planDevices('fixtureWithoutSensor', '💡 Lumière d’entrée côté jardin', 1),
  },
];

function configureSite(session: ZoneSession): void {
  const { groups, scenes, timers } = session;
  addKineticSwitch(session, LONG_NAMES.japaneseGroup, LONG_NAMES.kineticSwitch);
  const entries = groups.list.map(({ id }) => ({ groupId: id, level: 70, cctK: 3500 }));
  const sceneId = scenes.create({ name: LONG_NAMES.scene, entries });
  scenes.create({ name: LONG_NAMES.germanGroup, entries: entries.slice(0, 1) });
  const schedule = { time: '12:30', weekdays: EVERY_DAY, enabled: true };
  timers.create({ ...schedule, action: 'recall', sceneId, groupIds: [] });
}

/** Names at or near the 32-character limit, in several scripts. */
export const LONG_NAMES_PLAN: SitePlan = {
  zoneName: 'Hauptverwaltungsgebäude Westturm',
  rooms: ROOMS,
  ungroupedDevices: [],
  kineticSwitches: planKineticSwitches(LONG_NAMES.japaneseGroup),
  configure: configureSite,
  injectFaults: (mesh) => mesh.getRoom(LONG_NAMES.arabicGroup).nodes[0]?.cutPower(),
};
