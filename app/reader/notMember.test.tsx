import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createTypicalIssue } from '@/test/support/createFullIssue';
import { putIssue, servePhotos } from '@/test/support/issueData';
import { pressControl, renderApp } from '@/test/support/renderApp';

beforeEach(async () => {
  const services = createTestServices();
  servePhotos(services);
  putUser(services);
  putCircle(services, { latestIssue: putIssue(services, {}, createTypicalIssue()) });
  await renderApp(services);
  await pressControl('Read now');
  await screen.findByTestId('page-area');
  await act(async () => services.database.putDocument('memberships/home_anna', null));
  await screen.findByText('You are no longer a member of this paper.');
});

it('reports no failure when the membership ends during reading', () => {
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('offers a former member the download of their own data', async () => {
  await pressControl('Download my data');

  expect(await screen.findByText('Yours to keep')).toBeOnTheScreen();
});
