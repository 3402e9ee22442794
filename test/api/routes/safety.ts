import { randomUUID } from 'node:crypto';

import type { ReportGroup, ReportGroupState } from '../../../src/types/api.generated';
import { getUserSummary } from '../../support/factories';
import { addUser, looks, users } from '../records';
import { createTable, getPage } from '../table';
import type { RouteHandlers } from '../types';

export const reportGroups = createTable<ReportGroup & { state: ReportGroupState }>();

/** Adds a text comment with one report, unless `overrides` describe another target. */
export function addReportGroup(overrides?: Partial<ReportGroup>, state: ReportGroupState = 'open') {
  const createdAt = new Date().toISOString();
  const reporter = getUserSummary(addUser());
  const group: ReportGroup = {
    targetType: 'comment',
    targetId: randomUUID(),
    author: getUserSummary(addUser()),
    authorStatus: 'active',
    contentStatus: 'visible',
    preview: { kind: 'text', body: 'Buy followers' },
    earlierPreviews: [],
    lastReportedAt: createdAt,
    reportCount: 1,
    reasonCounts: [{ reason: 'spam', count: 1 }],
    reports: [{ id: randomUUID(), reporter, reason: 'spam', note: null, state: 'open', createdAt }],
    history: [],
    availableActions: ['dismiss', 'hide', 'suspend'],
    ...overrides,
  };
  reportGroups.set(group.targetId, { ...group, state });
  return group;
}

function listReportGroups(state = 'open') {
  return reportGroups.getAll().filter((group) => group.state === state);
}

export const safetyRoutes: RouteHandlers = {
  'PUT /users/{id}/block': ({ params }) => {
    Object.assign(users.getOrThrow(params.id), { isBlocked: true, isFollowing: false });
    for (const look of looks.getAll()) {
      if (look.creator.id === params.id) looks.delete(look.id);
    }
  },

  'DELETE /users/{id}/block': ({ params }) => {
    users.getOrThrow(params.id).isBlocked = false;
  },

  'GET /me/blocks': ({ query }) =>
    getPage(
      users
        .getAll()
        .filter((user) => user.isBlocked)
        .map(getUserSummary),
      query,
    ),

  'DELETE /me': ({ viewer }) => {
    users.delete(viewer.id);
  },

  // Tests read the reports with getRequests.
  'POST /reports': () => {},

  'GET /moderation/reports': ({ query }) => getPage(listReportGroups(query.state), query),

  'GET /moderation/summary': () => ({ openCount: listReportGroups().length }),

  'POST /moderation/actions': ({ viewer, body: { targetId, action } }) => {
    const group = reportGroups.getOrThrow(targetId);
    const createdAt = new Date().toISOString();
    group.history.unshift({ id: randomUUID(), action, moderator: viewer, createdAt });
    Object.assign(group, { state: 'resolved', availableActions: [] });
  },
};
