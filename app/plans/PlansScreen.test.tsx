import { AppError } from '@inkfold/core/errors';
import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { acceptReceipts, putPurchase } from '@/test/support/purchaseHandlers';
import { pressControl, renderApp } from '@/test/support/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for €3.99 a month';

let services;
beforeEach(() => {
  services = createTestServices();
  putUser(services);
  putCircle(services);
});

async function openPlans() {
  await renderApp(services);
  await pressControl(/Settings/, 'tab');
  await pressControl(/^Plans/);
}

describe('Plans', () => {
  it('shows the yearly price with its saving', async () => {
    await openPlans();

    await pressControl('Yearly', 'radio');

    expect(screen.getByRole('radio', { name: /^Plus, €34.99 a year/ })).toHaveTextContent(
      /Save 26%/,
    );
  });

  it('compares the limits of the selected plan', async () => {
    await openPlans();

    await pressControl(/^Club/, 'radio');

    expect(screen.getByLabelText('People. Free: 15. Club: 500.')).toBeOnTheScreen();
  });

  it.each([
    ['canceled', /You haven’t been charged/],
    ['failed', /didn’t go through/],
    ['pending', /waiting for approval/],
  ])('explains the status %s', async (purchaseStatus, expectedText) => {
    services.billing.purchaseStatus = purchaseStatus;
    await openPlans();

    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the success once an unconfirmed purchase is recorded', async () => {
    acceptReceipts(services).mockRejectedValueOnce(new AppError('timeout', 'Injected failure'));
    await openPlans();

    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
  });

  it('loads the prices when the store is available again', async () => {
    services.billing.isAvailable = false;
    await openPlans();
    await screen.findByText(/The store can’t be reached/);
    services.billing.isAvailable = true;

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  it('offers no purchase while offline', async () => {
    await openPlans();

    await act(async () => services.connectivity.setOnline(false));

    expect(
      screen.getByText('Prices and purchases need a connection to Inkfold.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
  });

  it('offers no purchase when another member pays', async () => {
    putCircle(services, { planTier: 'plus' });

    await openPlans();

    expect(await screen.findByText(/already paid for/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
  });

  it('moves the subscription of another circle after a confirmation', async () => {
    const purchase = putPurchase(services, { circleId: 'other' });
    services.backend.handlers.movePurchase = jest.fn(() => ({ purchase }));
    await openPlans();

    await pressControl('Use it for Home Times');
    await pressControl('Move plan');

    expect(services.backend.handlers.movePurchase).toHaveBeenCalledWith({
      purchaseId: 'purchase',
      circleId: 'home',
    });
  });

  it('reports a restore that finds nothing', async () => {
    await openPlans();

    await pressControl('Restore purchases');

    expect(await screen.findByText(/nothing to restore/)).toBeOnTheScreen();
  });
});

describe('Yearbook', () => {
  const cover = {
    title: 'Home Times',
    date: '2021-01-10',
    language: 'en',
    style: 'classic',
    headline: 'Cat Found',
    photo: null,
  };
  let getYearbookPdf;

  beforeEach(async () => {
    putCircle(services, {
      planTier: 'plus',
      createdAt: Date.parse('2020-06-01'),
      latestIssue: {
        id: 'issue',
        number: 30,
        publishAt: Date.parse(cover.date),
        revision: 1,
        cover,
      },
    });
    getYearbookPdf = jest.fn();
    services.backend.handlers.getYearbookPdf = getYearbookPdf;
    await renderApp(services);
    await pressControl(/Archive/, 'tab');
    await pressControl('Yearbook');
  });

  it('shows the progress of the chosen year', async () => {
    getYearbookPdf.mockReturnValue({ status: 'building', progress: 0.4 });

    await pressControl('2020', 'radio');
    await pressControl('Make the yearbook');

    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(getYearbookPdf.mock.lastCall[0]).toMatchObject({ circleId: 'home', year: 2020 });
  });

  it('prints from a fresh URL', async () => {
    getYearbookPdf
      .mockReturnValueOnce({ status: 'ready', url: 'expired', fileName: 'book.pdf' })
      .mockReturnValueOnce({ status: 'ready', url: 'fresh', fileName: 'book.pdf' });
    await pressControl('Make the yearbook');

    await pressControl('Print');

    expect(services.fileSharing.downloadFile).toHaveBeenCalledWith('fresh', 'book.pdf');
    expect(services.fileSharing.printFile).toHaveBeenCalledTimes(1);
  });

  it('offers a retry after a failed build', async () => {
    getYearbookPdf.mockReturnValue({ status: 'failed' });

    await pressControl('Make the yearbook');

    expect(await screen.findByText(/couldn’t be finished/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make the yearbook' })).toBeOnTheScreen();
  });

  it('names a year without stories', async () => {
    getYearbookPdf.mockRejectedValue(new AppError('notFound', 'Injected failure'));

    await pressControl('Make the yearbook');

    expect(await screen.findByText('No stories were printed in 2021.')).toBeOnTheScreen();
  });
});
