import { expect, test } from './fixtures';

test('a change to dark mode keeps the open screen and its draft', async ({ user }) => {
  await user.launchApp('office');
  await user.tap(/^Second Floor,/, 'Scenes', 'Add scene');
  const nameField = user.page.getByRole('textbox', { name: 'Scene name' });
  await nameField.fill('Night shift');

  await user.page.emulateMedia({ colorScheme: 'dark' });

  await expect(nameField).toHaveCSS('color', 'rgb(244, 242, 238)');
  await expect(nameField).toHaveValue('Night shift');
});
