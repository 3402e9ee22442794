import type { IncomingHttpHeaders } from 'node:http';

import type { paths } from '../../src/types/api.generated';
import type { TestUser } from '../support/factories';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A route of the OpenAPI document, such as `POST /looks/{id}/vote`. */
export type RouteKey = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<Key> = Key extends `${infer Name} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Name> & Method]
  : never;

type Content<Message> = Message extends { content: infer Bodies } ? Bodies[keyof Bodies] : void;

type ResponseBody<Key> =
  Operation<Key> extends { responses: infer Responses }
    ? Content<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

export type ApiRequest<Key extends RouteKey> = {
  route: Key;
  params: Operation<Key> extends { parameters: { path: infer Params } } ? Params : object;
  query: Partial<Record<string, string>>;
  body: Operation<Key> extends { requestBody: infer Body } ? Content<Body> : unknown;
  headers: IncomingHttpHeaders;
};

export type RouteHandler<Key extends RouteKey> = (
  request: ApiRequest<Key> & { viewer: TestUser },
) => ResponseBody<Key>;

export type RouteHandlers = { [Key in RouteKey]?: RouteHandler<Key> };
