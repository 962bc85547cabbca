import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';
import { createTestServices } from '@/test/fakes/createTestServices';
import { createPhoto } from '@/test/support/createFullIssue';

import { OffscreenPageRenderer } from './OffscreenPageRenderer';

const FRAME = { x: 0, y: 0, width: 100, height: 75 };
const PAGE = {
  ...FRAME,
  number: 1,
  elements: ['cat', 'cake'].map((key) => ({
    ...FRAME,
    kind: 'photo',
    photo: createPhoto(key),
    crop: { x: 0, y: 0, width: 1, height: 1 },
  })),
};

async function startCapture(loadPhoto) {
  const services = createTestServices();
  const stage = createRef();
  render(
    <ServicesProvider services={services}>
      <OffscreenPageRenderer ref={stage} loadPhoto={loadPhoto} />
    </ServicesProvider>,
  );
  await act(async () => void stage.current.capturePage(PAGE, getPalette('classic', 'print')));
  await advanceFrames();
  return services.viewCapture.captureView;
}

function advanceFrames() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function displayPhoto(index) {
  fireEvent(
    screen.getAllByTestId('paper-photo', { includeHiddenElements: true })[index],
    'display',
  );
  await advanceFrames();
}

describe('OffscreenPageRenderer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('captures a page only after its last photo is displayed', async () => {
    const captureView = await startCapture(async ({ key }) => `file:///${key}.jpg`);

    await displayPhoto(0);
    const earlyCallCount = captureView.mock.calls.length;
    await displayPhoto(1);

    expect([earlyCallCount, captureView.mock.calls.length]).toEqual([0, 1]);
  });

  it('captures a page whose photos fail to load', async () => {
    const captureView = await startCapture(() => Promise.reject(new Error('Download failed')));

    expect(captureView).toHaveBeenCalledTimes(1);
  });
});
