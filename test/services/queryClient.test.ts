import { QueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { ApiError } from '../../src/services/api/apiError';
import { queryClient, scheduleRefresh } from '../../src/services/queryClient';

const queryKey = ['example'];

afterEach(() => queryClient.clear());

it('answers a burst of scheduleRefresh calls with one request after the one in flight', async () => {
  const queryFn = jest.fn(async () => 'data');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await Promise.all(Array.from({ length: 5 }, () => scheduleRefresh(queryKey)));

  expect(queryFn).toHaveBeenCalledTimes(2);
  unsubscribe();
});

it('does not retry a request that timed out', async () => {
  const timeoutError = new ApiError(new AxiosError('timeout', AxiosError.ECONNABORTED));
  const queryFn = jest.fn().mockRejectedValue(timeoutError);

  await queryClient.prefetchQuery({ queryKey, queryFn });

  expect(queryFn).toHaveBeenCalledTimes(1);
});
