import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const KITCHEN = 'groups/{Kitchen}';

/** Runs in the page. Gives the Kitchen's lights more former sources than their lists hold. */
function overfillKitchen({ launcher, ids }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  const formerSources = Array.from({ length: 255 }, (_, index) => 0x6000 + index);
  session?.context.document.commit(
    session.groups.getMembers(ids.groups.Kitchen ?? '').map(({ nodeId }) => ({
      type: 'update',
      collection: 'nodes',
      id: nodeId,
      fields: { formerSources },
    })),
  );
}

/** Runs in the page. */
function ignorePhoneInKitchen({ launcher, ids, mesh }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  for (const { nodeId, node } of session?.groups.getMembers(ids.groups.Kitchen ?? '') ?? []) {
    mesh.getNodeByUuid(node.macOrUuid).cutPower();
    session?.context.findings.record(nodeId, 'noResponse', { cause: 'replayListFull' });
  }
}

/** Runs in the page. */
function shrinkKitchenLists({ launcher, ids }: Simulator): void {
  const session = launcher.launchApp().app?.session;
  session?.context.document.commit(
    session.groups.getMembers(ids.groups.Kitchen ?? '').map(({ nodeId, node }) => ({
      type: 'update',
      collection: 'nodes',
      id: nodeId,
      fields: { composition: node.composition && { ...node.composition, replayListSize: 32 } },
    })),
  );
}

async function askToClear(app: AppDriver): Promise<void> {
  await app.simulate(overfillKitchen);
  await app.press('Clear memory');
}

defineCases('replay-lists', {
  group: {
    path: KITCHEN,
    act: (app) => app.simulate(overfillKitchen),
    expectedText: 'Clear memory',
  },
  confirmation: { path: KITCHEN, act: askToClear, expectedText: /^Clear the memory of/ },
  clearing: {
    path: KITCHEN,
    act: async (app) => {
      await askToClear(app);
      await app.press('Clear memory');
      await app.waitForText('Stop after this light');
      await app.freezeAfter(6000);
    },
    expectedText: 'Clearing the lights’ memory',
  },
  'power-cut': {
    path: 'timers',
    act: (app) => app.simulate(shrinkKitchenLists),
    expectedText: 'Visit after any power cut',
  },
  'ignores-phone': {
    path: KITCHEN,
    act: async (app) => {
      await app.simulate(overfillKitchen);
      await app.simulate(ignorePhoneInKitchen);
    },
    expectedText: /obeys only the phones/,
  },
});
