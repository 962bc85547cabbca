import { screen } from '@testing-library/react-native';

import { loadUnsentTextStore } from '@/state/participation/unsentTextStore';
import { createWeeklyServices } from '@/test/support/participationData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

let services, app;

async function openNewsroom() {
  app = await renderApp(services);
  await pressControl('Newsroom', 'tab');
}

async function loadUnsentTexts() {
  return (await loadUnsentTextStore(services.storage, 'anna')).getState();
}

beforeEach(async () => {
  services = createWeeklyServices();
  await openNewsroom();
});

it.each([
  ['Poll question', 'Where do we meet?'],
  ['Option 1', 'Coast'],
])('stores no unsent text once "%s" has its saved text again', async (label, savedText) => {
  await pressControl(/^Question and poll/);
  await typeText(label, 'Tea');

  await typeText(label, savedText);

  expect(await loadUnsentTexts()).toEqual({});
});

describe('an edit of a sent answer', () => {
  beforeEach(async () => {
    await typeText('Your answer', 'A vet');
    await pressControl('Send answer');
    await pressControl('Edit answer');
    await typeText('Your answer', 'A pilot');
  });

  it('stores no unsent text once it is undone', async () => {
    await typeText('Your answer', 'A vet');

    expect(await loadUnsentTexts()).toEqual({});
  });

  it('stays open when it is undone after a restart', async () => {
    app.unmount();
    await openNewsroom();

    await typeText('Your answer', 'A vet');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('A vet');
  });
});
