import type { Collection, CollectionList, LookPage } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function getCollections(): Promise<CollectionList> {
  const { data } = await apiClient.get<CollectionList>('/collections');
  return data;
}

export async function createCollection(name: string): Promise<Collection> {
  const { data } = await apiClient.post<Collection>('/collections', { name });
  return data;
}

export async function renameCollection(collectionId: string, name: string): Promise<Collection> {
  const { data } = await apiClient.patch<Collection>(`/collections/${collectionId}`, { name });
  return data;
}

export async function deleteCollection(collectionId: string): Promise<void> {
  await apiClient.delete(`/collections/${collectionId}`);
}

export async function getCollectionLooks(collectionId: string, cursor?: string): Promise<LookPage> {
  const { data } = await apiClient.get<LookPage>(`/collections/${collectionId}/looks`, {
    params: { cursor },
  });
  return data;
}

export async function getThingLooks(cursor?: string): Promise<LookPage> {
  const { data } = await apiClient.get<LookPage>('/me/thing-looks', { params: { cursor } });
  return data;
}
