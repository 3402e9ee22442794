import { AxiosError, type AxiosResponse } from 'axios';
import fc from 'fast-check';

import { ApiError } from '../../src/services/api/apiError';
import { sendQueueEntry } from '../../src/services/api/queueApi';
import {
  deleteUserStores,
  loadUserStores,
  unloadUserStores,
} from '../../src/stores/createUserStore';
import { startQueueReplay } from '../../src/stores/queueReplay';
import { enqueueAction, useQueueStore } from '../../src/stores/queueStore';
import type { QueuedAction } from '../../src/utils/queuedActions';

jest.mock('../../src/services/api/queueApi');

const USER_ID = 'user-1';
const REFUSED_ID = 'refused';
const RESPONSE_DELAY_MS = 800;
const VOTE: QueuedAction = { type: 'vote', lookId: 'a', value: 'thing' };

const idArbitrary = fc.constantFrom('a', 'b', 'c', REFUSED_ID);
const actionArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('vote'),
    lookId: idArbitrary,
    value: fc.constantFrom('thing', 'nothing', null),
  }),
  fc.record({
    type: fc.constant('save'),
    lookId: idArbitrary,
    collectionId: fc.constant('saved'),
    isSaved: fc.boolean(),
  }),
  fc.record({ type: fc.constant('follow'), userId: idArbitrary, isFollowing: fc.boolean() }),
);
const stepArbitrary = fc.oneof(actionArbitrary, fc.constantFrom('advance_time', 'restart'));
const failureArbitrary = fc.constantFrom(null, 'request_lost', 'response_lost', 408, 429, 500, 503);

let stopReplay: () => void;

function createApiError(status?: number) {
  const response = status ? ({ status } as AxiosResponse) : undefined;
  return new ApiError(new AxiosError('Request failed', undefined, undefined, undefined, response));
}

function isRefusedAction(action: QueuedAction) {
  return Object.values(action).includes(REFUSED_ID);
}

/** Mocks a server that skips replayed sequence numbers. Returns the actions that it has applied. */
function mockServer(failures: (string | number | null)[]) {
  const remainingFailures = [...failures];
  const appliedActions: QueuedAction[] = [];
  const lastSequenceNumbers = new Map<string, number>();

  jest.mocked(sendQueueEntry).mockImplementation(async (queueId, { sequenceNumber, action }) => {
    const failure = remainingFailures.shift();
    if (failure === 'request_lost') throw createApiError();
    if (typeof failure === 'number') throw createApiError(failure);
    if (isRefusedAction(action)) throw createApiError(403);

    if (sequenceNumber > (lastSequenceNumbers.get(queueId) ?? 0)) {
      lastSequenceNumbers.set(queueId, sequenceNumber);
      appliedActions.push(action);
    }
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (failure === 'response_lost') throw createApiError();
  });
  return appliedActions;
}

async function launchQueue() {
  await loadUserStores(USER_ID);
  stopReplay = startQueueReplay();
}

function terminateQueue() {
  stopReplay();
  unloadUserStores();
}

async function deleteQueue() {
  terminateQueue();
  await deleteUserStores(USER_ID);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  await deleteQueue();
  jest.useRealTimers();
});

it('applies every accepted action once and in order, under any failures and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(failureArbitrary, { maxLength: 20, size: 'max' }),
    async (steps, failures) => {
      const appliedActions = mockServer(failures);
      await launchQueue();

      for (const step of steps) {
        if (step === 'advance_time') {
          await jest.advanceTimersByTimeAsync(600);
        } else if (step === 'restart') {
          terminateQueue();
          await launchQueue();
        } else {
          enqueueAction(step);
        }
      }
      await jest.runAllTimersAsync();

      const acceptedActions = steps.filter(
        (step) => typeof step === 'object' && !isRefusedAction(step),
      );
      expect(appliedActions).toEqual(acceptedActions);
      expect(useQueueStore.getState().entries).toEqual([]);
    },
  );

  await fc.assert(property.afterEach(deleteQueue), { seed: 2_027, numRuns: 60 });
});

it('doubles the retry delay up to 30 seconds', async () => {
  const attemptTimesSec: number[] = [];
  jest.setSystemTime(0);
  jest.mocked(sendQueueEntry).mockImplementation(() => {
    attemptTimesSec.push(Date.now() / 1_000);
    return Promise.reject(createApiError());
  });
  await launchQueue();

  enqueueAction(VOTE);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it("keeps the next user's entry when a response arrives after sign-out", async () => {
  mockServer([]);
  await launchQueue();
  enqueueAction(VOTE);
  await jest.advanceTimersByTimeAsync(100);
  terminateQueue();
  await loadUserStores('user-2');
  enqueueAction(VOTE);

  await jest.runAllTimersAsync();

  expect(useQueueStore.getState().entries).toHaveLength(1);
});
