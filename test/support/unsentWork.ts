import { getCircleSource, getUserSource } from '@/services/queries/circleSources';
import { loadSession } from '@/state/session/Session';

import { createTestServices } from '../fakes/createTestServices';
import { putCircle, putUser } from './appData';

/** Sunday, 18:00 in Berlin. */
export const CUTOFF = Date.parse('2031-01-19T17:00Z');

/** Returns a session that has stored its user and the circle `home`, and does not sync. */
export async function createStoredSession(circleFields = {}, userFields = {}) {
  const services = createTestServices();
  services.backend.handlers.uploadPhoto = ({ key }) => ({ key, width: 4, height: 3 });
  putUser(services, userFields);
  putCircle(services, { openIssue: { id: 'open', publishAt: CUTOFF }, ...circleFields });
  const session = await loadSession(services, 'anna');
  for (const [source, path] of [
    [getCircleSource('home'), 'circles/home'],
    [getUserSource('anna'), 'users/anna'],
  ]) {
    const value = await services.database.getDocument({ path, schema: source.schema });
    session.snapshots.setValue(source, value);
  }
  return { services, session };
}

export async function writeDraft({ drafts }, id = 'draft') {
  drafts.ensureDraft(id, 'home', {});
  await drafts.editFields(id, { body: 'Sheep on the lane' });
}

export async function submitPost(session, id = 'draft') {
  await writeDraft(session, id);
  await session.drafts.submitDraft(id);
}

export function queueAnswer({ outbox }) {
  const write = { path: 'answers/question_anna', circleId: 'home', kind: 'answer' };
  return outbox.setDocument({ ...write, fields: { text: 'Soup' } });
}

export async function beginCartoon({ cartoons }) {
  const cartoon = await cartoons.loadDraft('home');
  await cartoon.addPanel('file:///sheep.jpg');
  return cartoon;
}
