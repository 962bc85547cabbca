import { EMPTY_POST_CONTENT } from '@inkfold/core/documents/post';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/createTestServices';
import { putCircle, putUser } from './appData';
import { pressControl, renderApp, typeText } from './renderApp';

export function putPost(services, id, fields) {
  services.database.putDocument(`posts/${id}`, {
    ...EMPTY_POST_CONTENT,
    kind: 'story',
    headline: 'Sheep',
    circleId: 'home',
    authorId: 'anna',
    issueId: null,
    status: 'submitted',
    revision: 1,
    lastWriteId: 'write',
    submittedAt: 0,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  });
}

export function createServices(planTier = 'plus') {
  const services = createTestServices();
  putUser(services);
  putCircle(services, { planTier });
  putPost(services, 'story', { photoKeys: ['sheep'] });
  Object.assign(services.backend.handlers, {
    getMediaUrls: ({ keys }) => ({
      photos: keys.map((key) => ({ key, status: 'available', url: key })),
    }),
    uploadPhoto: jest.fn(({ key }) => ({ key, width: 1040, height: 1040 })),
    submitCartoon: jest.fn(({ postId }) => ({ postId })),
  });
  return services;
}

export async function openNewsroom(services) {
  services.notifications.permission = 'blocked';
  const app = await renderApp(services);
  await pressControl('Newsroom', 'tab');
  return app;
}

export async function openSuggestion(services) {
  const app = await openNewsroom(services);
  await pressControl('Make a cartoon');
  await screen.findByRole('radio', { name: 'Panel 1' });
  return app;
}

export async function submitWithTitle(title) {
  await pressControl('Continue');
  await typeText('Title', title);
  await pressControl('Submit');
}
