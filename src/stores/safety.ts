import { partialMatchKey } from '@tanstack/react-query';
import { z } from 'zod';

import { hasErrorCode, isRefusal } from '../services/api/apiError';
import { createBlock, createReport, deleteBlock } from '../services/api/safetyApi';
import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { CreateReportRequest } from '../types/api.generated';
import { createUserStore } from './createUserStore';
import { discardFeedLooks } from './feedLoader';

/** The empty key is a prefix of every query key. */
const ALL_QUERIES_KEY: string[] = [];

/** The note of the last unsent report, which survives closing its sheet. */
export const useReportDraftStore = createUserStore(
  'reportDraft',
  z.object({ targetId: z.string(), note: z.string() }),
  () => ({ targetId: '', note: '' }),
);

/** Every record carries its author's id, so this also finds quoted comments and shared looks. */
async function clearQueriesWithUser(userId: string): Promise<void> {
  await queryClient.cancelQueries();
  for (const query of queryClient.getQueryCache().getAll()) {
    const containsUser = JSON.stringify(query.state.data ?? null).includes(userId);
    // An open profile stays on screen until it changes to its blocked state.
    const isOpenProfile = query.isActive() && partialMatchKey(query.queryKey, queryKeys.profiles);
    // Resetting the query would restore its initialData.
    if (containsUser && !isOpenProfile) query.setState({ data: undefined, status: 'pending' });
  }
}

/** Removes a user's looks, comments, messages and list rows from the feed and the query cache. */
export async function removeUserContent(userId: string): Promise<void> {
  discardFeedLooks((look) => look.creator.id === userId);
  await clearQueriesWithUser(userId);
  await refreshQueries(ALL_QUERIES_KEY);
  // Collections stay cached for saving offline, and their covers carry no author.
  await queryClient.refetchQueries({ queryKey: queryKeys.collections, type: 'inactive' });
}

async function sendReport(report: CreateReportRequest): Promise<void> {
  await createReport(report);
  useReportDraftStore.setState({ note: '' });
}

export async function reportTarget(report: CreateReportRequest): Promise<void> {
  await sendReport(report);
  if (report.targetType === 'look') discardFeedLooks((look) => look.id === report.targetId);
}

/** Resolves to false when repeating the report would not help, which must not prevent a block. */
async function attemptReport(report: CreateReportRequest): Promise<boolean> {
  try {
    await sendReport(report);
    return true;
  } catch (error) {
    if (isRefusal(error) || hasErrorCode(error, 'report_limit_reached')) return false;
    throw error;
  }
}

/** `report` is sent first, because the block unmounts the sheet that could show its error. */
export async function blockUser(userId: string, report?: CreateReportRequest) {
  const isReportRefused = report !== undefined && !(await attemptReport(report));
  await createBlock(userId);
  void removeUserContent(userId);
  return { isReportRefused };
}

export async function unblockUser(userId: string): Promise<void> {
  await deleteBlock(userId);
  await refreshQueries(ALL_QUERIES_KEY);
}
