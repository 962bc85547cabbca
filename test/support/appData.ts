import { HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import { CIRCLE_FIELDS, USER_FIELDS } from './defaultFields';

// Each function puts valid documents into the `MemoryDatabase` of `createTestServices`.

export function putUser(services, fields = {}) {
  const { id = 'anna', ...overrides } = fields;
  services.database.putDocument(`users/${id}`, {
    ...USER_FIELDS,
    createdAt: 0,
    ...overrides,
  });
}

export function putMembership(services, fields = {}) {
  const { circleId = 'home', userId = 'anna' } = fields;
  services.database.putDocument(`memberships/${circleId}_${userId}`, {
    circleId,
    userId,
    role: 'member',
    displayName: 'Anna',
    teamId: null,
    joinedAt: 0,
    ...fields,
  });
}

/** Puts the circle `home`, whose issue `open` is due in 62 hours, and the membership of `anna` with `role`. */
export function putCircle(services, fields = {}) {
  const { id = 'home', role = 'editor', ...overrides } = fields;
  services.database.putDocument(`circles/${id}`, {
    ...CIRCLE_FIELDS,
    openIssue: { id: 'open', publishAt: Date.now() + 62 * HOUR_MS + 30 * MINUTE_MS },
    createdBy: 'anna',
    createdAt: 0,
    ...overrides,
  });
  putMembership(services, { circleId: id, role });
}
