import type { TestUser } from './users.js';

export async function createTestCollection(owner: TestUser, name = 'Summer') {
  const response = await owner.api.post('/collections').send({ name }).expect(201);
  return response.body;
}

export async function listCollections(owner: TestUser) {
  const response = await owner.api.get('/collections').expect(200);
  return response.body;
}

export async function saveLook(owner: TestUser, collectionId: string, lookId: string) {
  await owner.api.put(`/collections/${collectionId}/looks/${lookId}`).expect(204);
}
