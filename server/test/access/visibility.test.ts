import { beforeAll, describe, expect, it } from 'vitest';
import { getLook } from '../support/looks.js';
import { operations } from '../support/operations.js';
import {
  ACCOUNT_RESTRICTIONS,
  createSocialGraph,
  hideAuthorContent,
} from '../support/socialGraph.js';
import { getProfile } from '../support/users.js';
import { ACCOUNT_CASES, CONTENT_CASES, UNRESTRICTED_OPERATIONS } from './visibilityCases.js';

const ALL_CASES = { ...CONTENT_CASES, ...ACCOUNT_CASES };

const SCENARIOS = [
  { name: 'nothing is restricted', applyRestriction: () => {}, allowed: ALL_CASES, denied: {} },
  {
    name: "the author's content is hidden",
    applyRestriction: hideAuthorContent,
    allowed: ACCOUNT_CASES,
    denied: CONTENT_CASES,
  },
  ...Object.entries(ACCOUNT_RESTRICTIONS).map(([name, applyRestriction]) => ({
    name,
    applyRestriction,
    allowed: {},
    denied: ALL_CASES,
  })),
];

describe.each(SCENARIOS)('when $name', ({ applyRestriction, allowed, denied }) => {
  let graph;

  beforeAll(async () => {
    graph = await createSocialGraph();
    await applyRestriction(graph);
  });

  // Denied cases run first, because an allowed sendMessage replaces the lastMessage that they read.
  it.each(Object.entries(denied))('denies %s', async (_name, canReachAuthor) => {
    expect(await canReachAuthor(graph)).toBe(false);
  });

  it.each(Object.entries(allowed))('allows %s', async (_name, canReachAuthor) => {
    expect(await canReachAuthor(graph)).toBe(true);
  });
});

it('leaves hidden content out of the public counts', async () => {
  const graph = await createSocialGraph();
  const { viewer, author, viewerLook } = graph;

  await hideAuthorContent(graph);

  expect(await getProfile(viewer, author.id)).toMatchObject({ lookCount: 0, thingScore: 0 });
  expect(await getLook(viewer, viewerLook.id)).toMatchObject({ commentCount: 1 });
});

it('has a case for every operation that can reach another user', () => {
  const knownIds = [
    ...Object.keys(ALL_CASES).map((name) => name.split(':')[0]),
    ...UNRESTRICTED_OPERATIONS,
  ];

  const uncoveredOperations = operations.filter(
    ({ access, operationId }) => access === 'completeProfile' && !knownIds.includes(operationId),
  );

  expect(uncoveredOperations).toEqual([]);
});
