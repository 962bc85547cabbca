import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { JoinScreen } from '../circles/JoinScreen';
import { EditionSetupScreen } from './EditionSetupScreen';

const EDITION = {
  name: 'Happy Birthday, Rut',
  isSpecialEdition: true,
  occasion: 'birthday',
  honoree: 'Rut',
  editionDate: '2099-03-14',
};

let services;
beforeEach(() => {
  services = createTestServices();
  putUser(services);
});

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it.each([
  ['Happy Birthday, Rut', 'Happy Birthday, Ruth'],
  ['Rut at Eighty', 'Rut at Eighty'],
])('saves the title %s as %s when the honoree is corrected', async (name, expectedName) => {
  putCircle(services, { ...EDITION, name });
  const updateSpecialEdition = jest.fn(() => ({ publishAt: 0 }));
  services.backend.handlers.updateSpecialEdition = updateSpecialEdition;
  await renderScreen(services, EditionSetupScreen, { circleId: 'home' });

  await typeText('Whose birthday is it?', 'Ruth');
  await pressControl('Save');

  expect(updateSpecialEdition.mock.lastCall[0].name).toBe(expectedName);
});

it('tells a guest in Circles that the edition comes out earlier', async () => {
  putCircle(services, { ...EDITION, role: 'guest', previousPublishAt: Date.now() + 30 * DAY_MS });

  await renderApp(services);

  await expectText(/^Now out earlier/);
});

it('promises no further issues in the Archive of an edition', async () => {
  putCircle(services, EDITION);
  await renderApp(services);

  await pressControl('Archive', 'tab');

  await expectText(/^The edition comes out on .*, and is then kept here\.$/);
});

describe('Write in a published edition', () => {
  beforeEach(() => putCircle(services, { ...EDITION, id: 'edition', openIssue: null }));

  it('says why nothing can be written', async () => {
    await renderApp(services);

    await pressControl('Write');

    await expectText('Happy Birthday, Rut is out, so nothing more can be added.');
  });

  it('offers another paper', async () => {
    putCircle(services);
    await renderApp(services);

    await pressControl('Write');

    await expectText('Write for Home Times instead?');
  });
});

describe('Join', () => {
  function openCode(code, params) {
    services.backend.handlers.previewInvite = () => {
      throw new AppError(code, 'Injected failure', params);
    };
    return renderScreen(services, JoinScreen, { code: 'K7QM4XTD' });
  }

  it('gives the date of a gift that is opened early', async () => {
    await openCode('editionNotPublished', { publishAt: Date.parse('2099-03-14T07:00:00Z') });

    await expectText(/^Your code is right. Use it again on 14 March 2099, from 0?8:00/);
  });

  it('titles the screen as a gift when the gift is opened early', async () => {
    await openCode('editionNotPublished', { publishAt: Date.parse('2099-03-14T07:00:00Z') });

    expect(await screen.findByRole('heading', { name: 'Your gift' })).toBeOnTheScreen();
  });

  it('says that the edition of a late guest is out', async () => {
    await openCode('editionClosed');

    await expectText(/Ask the organiser for the PDF/);
  });
});
