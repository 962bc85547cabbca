import { act, screen, waitFor } from '@testing-library/react-native';

import { answerConfirmation } from '@/state/ui/confirmationStore';
import {
  createServices,
  openNewsroom,
  openSuggestion,
  putPost,
  submitWithTitle,
} from '@/test/support/cartoon';
import { pressControl, typeText } from '@/test/support/renderApp';

describe('a submitted cartoon', () => {
  async function openOptions(services) {
    services.backend.handlers.submitCartoon.mockImplementation(
      ({ postId, kind, headline, photoKeys }) => {
        putPost(services, postId, { kind, headline, photoKeys });
        return { postId };
      },
    );
    await openSuggestion(services);
    await typeText('Speech bubble', 'Baa!');
    await submitWithTitle('Rush Hour');
    await pressControl('Options for Rush Hour');
  }

  it('opens with its speech bubble for a correction', async () => {
    await openOptions(createServices());
    await pressControl('Edit');
    expect(await screen.findByDisplayValue('Baa!')).toBeTruthy();
  });

  it('is replaced by its correction', async () => {
    const services = createServices();
    await openOptions(services);
    await pressControl('Edit');
    await submitWithTitle('Slow Hour');
    const [[firstRequest], [secondRequest]] = services.backend.handlers.submitCartoon.mock.calls;
    expect(secondRequest.replacedPostIds).toEqual([firstRequest.postId]);
  });

  it('becomes a draft when it is withdrawn', async () => {
    const services = createServices();
    await openOptions(services);
    await pressControl(/^Withdraw/);
    const [[{ postId }]] = services.backend.handlers.submitCartoon.mock.calls;
    await waitFor(() =>
      expect(services.database.documents.get(`posts/${postId}`).status).toBe('deleted'),
    );
    expect(screen.getByRole('button', { name: /^Rush Hour, Draft/ })).toBeTruthy();
  });

  it('is erased from the editor when it is deleted', async () => {
    const services = createServices();
    await openOptions(services);
    await pressControl('Delete');
    await act(async () => answerConfirmation(true));
    await waitFor(() =>
      expect([...services.files.contents.keys()].join()).not.toContain('/cartoon/'),
    );
  });

  it('keeps its drawing when another phone corrects the title', async () => {
    const services = createServices();
    putPost(services, 'cartoon', {
      kind: 'cartoon',
      headline: 'Rush Hour',
      photoKeys: ['drawing'],
    });
    await openNewsroom(services);
    await pressControl('Options for Rush Hour');
    await pressControl('Edit');
    await submitWithTitle('Slow Hour');
    expect(services.cartoonRenderer.drawCartoon).not.toHaveBeenCalled();
    expect(services.backend.handlers.submitCartoon).toHaveBeenCalledWith(
      expect.objectContaining({ headline: 'Slow Hour', replacedPostIds: ['cartoon'] }),
    );
  });
});
