import { KEYPAD_BUTTONS } from '../../dev/scenarios/classroom';
import type { AppUser } from './AppUser';
import { expect, test } from './fixtures';

const ROOM_NAMES = [101, 102, 103, 104, 105, 106].map((number) => `Room ${number}`);
const MINUTE_MS = 60_000;

async function pressOnEveryKeypad(user: AppUser, button: number): Promise<void> {
  await user.page.evaluate(
    ({ names, button }) => {
      for (const name of names) simulator.getNode(`${name} Keypad`).pressButton(button);
    },
    { names: ROOM_NAMES, button },
  );
  await user.advanceTime(MINUTE_MS);
}

/** The middle light of each room, which has its room's level in every scene. */
async function readRoomLevels(user: AppUser): Promise<(number | undefined)[]> {
  const levels = await Promise.all(ROOM_NAMES.map((name) => user.readLevels(name)));
  return levels.map(([, level]) => level);
}

/** Counts from the Groups tab. */
async function countTaps(user: AppUser, runJob: () => Promise<void>): Promise<number> {
  const initialCount = user.tapCount;
  await runJob();
  return user.tapCount - initialCount;
}

test('an installer copies a classroom to five more, and changes the timeout of all six', async ({
  user,
}) => {
  await user.launchApp('classrooms');
  await user.tap(/^West Wing/);
  await user.waitForText('Connected');

  await test.step('apply the finished classroom in at most 10 taps', async () => {
    const tapCount = await countTaps(user, async () => {
      await user.tap(/^Room 101, /, 'Group options', /^Save as a profile/);
      await user.page.getByRole('button', { name: 'Select all' }).first().click();
      user.tapCount += 1;
      await user.tap('Preview 5 rooms', 'Apply to 5 rooms');
    });
    expect(tapCount).toBeLessThanOrEqual(10);

    await user.advanceTime(5 * MINUTE_MS);
    await pressOnEveryKeypad(user, KEYPAD_BUTTONS.Film);
    expect(await readRoomLevels(user)).toEqual(Array(6).fill(28));
    await user.tap('Back');
  });

  await test.step('change the timeout in at most 6 taps', async () => {
    const tapCount = await countTaps(user, async () => {
      await user.tap(/^Room 104, /, /^Profile: Classroom/, /^Sensor settings/);
      await user.typeText('Timeout', '5 min');
      // Focusing the field.
      user.tapCount += 1;
      await user.tap('Save', 'Save to 6 rooms');
    });
    expect(tapCount).toBeLessThanOrEqual(6);

    await user.advanceTime(5 * MINUTE_MS);
    await pressOnEveryKeypad(user, KEYPAD_BUTTONS.Lesson);
    expect(await readRoomLevels(user)).toEqual(Array(6).fill(70));
    await user.advanceTime(7 * MINUTE_MS);
    expect(await readRoomLevels(user)).toEqual(Array(6).fill(0));
  });
});
