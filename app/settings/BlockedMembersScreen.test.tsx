import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putBlock } from '@/test/support/blocks';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { BlockedMembersScreen } from './BlockedMembersScreen';

it('unblocks a member after a confirmation', async () => {
  const services = createTestServices();
  putBlock(services, 'ben');
  await renderScreen(services, BlockedMembersScreen);

  await pressControl(/^Blocked Ben/);
  await pressControl('Unblock');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});
