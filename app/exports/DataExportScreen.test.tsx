import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createLatestIssue } from '@/test/support/latestIssue';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { DataExportScreen } from './DataExportScreen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const URL = 'https://media.example/export.zip';
const READY = { status: 'ready', file: { key: 'key', byteCount: 12_500_000, createdAt: 0 } };

let services;
beforeEach(() => {
  services = createTestServices();
  putUser(services);
  putCircle(services, { latestIssue: createLatestIssue() });
  services.backend.handlers.requestDataExport = jest.fn(() => ({}));
  services.backend.handlers.getDataExportUrl = () => ({ url: URL });
});

function putExport(fields) {
  services.database.putDocument('dataExports/account_anna', {
    userId: 'anna',
    circleId: null,
    progress: 0,
    file: null,
    expiresAt: Date.now() + DAY_MS,
    sourceCircleIds: [],
    hiddenItemKeys: [],
    attemptId: null,
    attemptCount: 1,
    ...fields,
  });
}

function openScreen(params) {
  return renderScreen(services, DataExportScreen, params);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it.each([
  [{}, null],
  [{ circleId: 'home' }, 'home'],
])('with the parameters %j, requests the export of circleId %s', async (params, circleId) => {
  await openScreen(params);

  await pressControl('Prepare the download');

  expect(services.backend.handlers.requestDataExport).toHaveBeenCalledWith({
    circleId,
    language: 'en',
    paperSize: 'a4',
    hiddenItems: [],
  });
});

it('shows why a request was refused', async () => {
  services.backend.handlers.requestDataExport.mockRejectedValue(new AppError('rateLimited', ''));
  await openScreen();

  await pressControl('Prepare the download');

  await expectText(/^Too many attempts/);
});

it.each([
  [{ status: 'building', progress: 0.42 }, '42%'],
  [{ status: 'failed' }, /couldn’t be finished/],
  [{ status: 'outdated' }, /^Something was removed, corrected or hidden/],
  [READY, /^ZIP file, 12\.5\sMB$/],
])('shows the record %j as %s', async (fields, expectedText) => {
  putExport(fields);

  await openScreen();

  await expectText(expectedText);
});

it('withdraws the download when a removal outdates it', async () => {
  putExport(READY);
  await openScreen();
  await screen.findByRole('button', { name: 'Download' });

  await act(async () => putExport({ status: 'outdated' }));

  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
});

it("does not show the previous file's error with a new file", async () => {
  services.backend.handlers.getDataExportUrl = () =>
    Promise.reject(new AppError('rateLimited', ''));
  putExport(READY);
  await openScreen();
  await pressControl('Download');
  await expectText(/^Too many attempts/);
  await act(async () => putExport({ status: 'outdated' }));

  await pressControl('Prepare it again');
  await act(async () => putExport(READY));

  expect(screen.queryByText(/^Too many attempts/)).toBeNull();
});

it('treats an expired file as absent', async () => {
  putExport({ ...READY, expiresAt: Date.now() });

  await openScreen();

  await expectText('Prepare the download');
});

it('opens a fresh link in the browser', async () => {
  putExport(READY);
  await openScreen();

  await pressControl('Download');

  await waitFor(() => expect(openURL).toHaveBeenCalledWith(URL));
});

it('hands a fresh link to the share sheet', async () => {
  const shareText = jest.spyOn(services.textSharing, 'shareText');
  putExport(READY);
  await openScreen();

  await pressControl(/^Send a link to a computer/);

  await waitFor(() => expect(shareText).toHaveBeenCalledWith('Your download from Inkfold', URL));
});

describe('the whole paper', () => {
  it.each([
    [{ planTier: 'free' }, 'The photos of the last 90 days'],
    [{ isSpecialEdition: true }, 'The photos, for 90 days after publication'],
    [{ planTier: 'plus' }, 'All printed photos'],
    [{ latestIssue: null }, 'Nothing printed yet'],
    [{ role: 'member' }, /^Only an editor/],
  ])('of a circle with %j shows %s', async (fields, expectedText) => {
    putCircle(services, { latestIssue: createLatestIssue(), ...fields });

    await openScreen({ circleId: 'home' });

    await expectText(expectedText);
  });
});

it.each([
  ['after', createLatestIssue(), 'The edition as a PDF'],
  ['before', null, 'You can download the edition once it is out.'],
])(
  'names no issues for a special edition %s its publication',
  async (_time, latestIssue, expectedText) => {
    putCircle(services, { isSpecialEdition: true, latestIssue });

    await openScreen({ circleId: 'home' });

    await expectText(expectedText);
    expect(screen.queryByText(/issue/i)).toBeNull();
  },
);
