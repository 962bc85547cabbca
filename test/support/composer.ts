import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createTestServices } from '../fakes/createTestServices';
import { putCircle, putUser } from './appData';
import { pressControl, renderApp } from './renderApp';

export function createPickResult(photoCount) {
  const photos = range(photoCount).map((index) => ({
    uri: `file:///cache/${index}.jpg`,
    width: 4,
    height: 3,
  }));
  return { status: 'picked', photos, unreadableCount: 0 };
}

export async function openComposer(circleFields = {}) {
  const services = createTestServices();
  services.backend.handlers.uploadPhoto = ({ key }) => ({ key, width: 4, height: 3 });
  putUser(services);
  putCircle(services, circleFields);
  await renderApp(services);
  await screen.findAllByText('Home Times');
  await pressControl('Write');
  await screen.findByLabelText('Headline');
  return services;
}

export async function selectKind(name) {
  await pressControl(/^Kind of post/);
  await pressControl(new RegExp(`^${name}`), 'radio');
}

export function listPosts({ database }) {
  return [...database.documents]
    .filter(([path]) => path.startsWith('posts/'))
    .map(([, fields]) => fields);
}

/** Claims each submitted post for the circle's open issue, which is the first step of a publication. */
export function claimPosts({ database }) {
  const issueId = database.documents.get('circles/home').openIssue.id;
  return act(async () => {
    for (const [path, fields] of database.documents) {
      if (path.startsWith('posts/') && fields.status === 'submitted') {
        database.putDocument(path, { ...fields, issueId });
      }
    }
  });
}
