import type { StorageContext } from '../context.js';
import { deleteExpiredUploads } from '../media/service.js';

export async function purgeExpiredData(context: StorageContext) {
  await deleteExpiredUploads(context);
}
