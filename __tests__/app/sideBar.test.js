import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { launchSignedIn } from '../../test-utils/app/appDriver';
import { buildUser } from '../../test-utils/app/fixtures';

beforeAll(() => Dimensions.set({ window: { width: 1440, height: 900, scale: 1, fontScale: 1 } }));

test.each(['steward', 'captain'])('a %s’s tabs are links with their full titles', async (role) => {
  await launchSignedIn(buildUser({ role }));
  expect(screen.getByRole('button', { name: /My Shifts/ })).toBeVisible();
});

test('an admin’s personal tabs are compact links', async () => {
  await launchSignedIn(buildUser({ role: 'admin' }));
  expect(screen.getByRole('button', { name: 'Shifts' })).toBeVisible();
});
