import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demoAccounts';
import { SERVER_DIRECTORY } from '../../scripts/serverProject';
import type {
  CurrentUser,
  Look,
  Media,
  MediaKind,
  ProductTagInput,
  Session,
  UpdateProfileRequest,
} from '../../src/types/api.generated';

export const TEST_PASSWORD = 'correct horse battery';

const DEFAULT_TAG = { x: 0.5, y: 0.5, name: 'Cotton trench', url: 'https://shop.example/trench' };

export type TestUser = CurrentUser & { token: string };

type LookOptions = {
  caption?: string;
  photoPaths?: string[];
  /** Tags of the first photo. */
  tags?: Partial<ProductTagInput>[];
};

/** Returns the path of a seed file, such as `photos/red-suit.jpg` or `voice/sizing.m4a`. */
export function getDemoAssetPath(relativePath: string): string {
  return path.join(SERVER_DIRECTORY, 'dev/seed/assets', relativePath);
}

/** Sets up and reads test data through the public API. */
export class ApiClient {
  constructor(private readonly apiUrl: string) {}

  /** Resolves with the JSON body, and rejects on any status but 2xx. */
  async sendRequest<Body>(
    user: { token: string } | null,
    method: string,
    url: string,
    body?: object,
  ): Promise<Body> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + url, {
      method,
      headers: {
        ...(user && { Authorization: `Bearer ${user.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** Signs up `<handle>@example.com` and completes the profile. */
  async createUser(handle: string, profile?: Partial<UpdateProfileRequest>): Promise<TestUser> {
    const credentials = { email: `${handle}@example.com`, password: TEST_PASSWORD };
    const session = await this.sendRequest<Session>(null, 'POST', '/auth/signup', credentials);
    const user = await this.sendRequest<CurrentUser>(session, 'PUT', '/me/profile', {
      handle,
      displayName: handle,
      ...profile,
    });
    return { ...user, token: session.token };
  }

  /** Requires the `hasDemoData` option. */
  async logInDemoUser(name: keyof typeof DEMO_ACCOUNTS): Promise<TestUser> {
    const credentials = { email: DEMO_ACCOUNTS[name].email, password: DEMO_PASSWORD };
    const session = await this.sendRequest<Session>(null, 'POST', '/auth/login', credentials);
    return { ...session.user, token: session.token };
  }

  async uploadMedia(user: TestUser, kind: MediaKind, filePath: string): Promise<Media> {
    const form = new FormData();
    form.append('kind', kind);
    form.append('file', await openAsBlob(filePath), path.basename(filePath));
    return this.sendRequest(user, 'POST', '/media', form);
  }

  async createLook(creator: TestUser, options: LookOptions = {}): Promise<Look> {
    const {
      caption = 'Trench weather',
      photoPaths = [getDemoAssetPath('photos/camel-trench.jpg')],
      tags = [],
    } = options;
    const uploads = await Promise.all(
      photoPaths.map((photoPath) => this.uploadMedia(creator, 'photo', photoPath)),
    );
    const photos = uploads.map(({ id }, photoIndex) => ({
      mediaId: id,
      tags: photoIndex === 0 ? tags.map((tag) => ({ ...DEFAULT_TAG, ...tag })) : [],
    }));
    return this.sendRequest(creator, 'POST', '/looks', { id: randomUUID(), caption, photos });
  }
}
