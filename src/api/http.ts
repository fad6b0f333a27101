import * as z from 'zod';
import { isUnauthorised } from './httpErrors';
import {
  sendRequest,
  type HttpRequest,
  type RequestOptions,
} from './httpRequest';

export interface Credentials {
  /** The address of `path` on the user's server. */
  url(path: string): string;
  /** A token that is good now. Pass one that the server refused to get another. */
  accessToken(refused?: string): Promise<string>;
}

type Write = <Reply>(
  path: string,
  body: unknown,
  schema: z.ZodType<Reply>,
  options?: RequestOptions,
) => Promise<Reply>;

/** Calls the server as the signed-in user. Fails with a RefusalError or a ConnectionError. */
export interface HttpClient extends Credentials {
  get<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    options?: RequestOptions,
  ): Promise<Reply>;
  post: Write;
  put: Write;
  patch: Write;
  delete(path: string, options?: RequestOptions): Promise<void>;
}

/** Calls `send` with an access token, and once more with a refreshed token after a 401. */
export async function sendAuthorized<Reply>(
  credentials: Credentials,
  send: (accessToken: string) => Promise<Reply>,
): Promise<Reply> {
  const token = await credentials.accessToken();
  try {
    return await send(token);
  } catch (error) {
    if (!isUnauthorised(error)) {
      throw error;
    }
    return send(await credentials.accessToken(token));
  }
}

export function createHttpClient(credentials: Credentials): HttpClient {
  function send<Reply>(
    path: string,
    request: HttpRequest,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    return sendAuthorized(credentials, accessToken =>
      sendRequest(credentials.url(path), { ...request, accessToken }, schema),
    );
  }

  function writer(method: HttpRequest['method']): Write {
    return (path, body, schema, options) =>
      send(path, { ...options, method, body }, schema);
  }

  return {
    ...credentials,
    get: (path, schema, options) =>
      send(path, { ...options, method: 'GET' }, schema),
    post: writer('POST'),
    put: writer('PUT'),
    patch: writer('PATCH'),
    async delete(path, options) {
      await send(path, { ...options, method: 'DELETE' }, z.unknown());
    },
  };
}
