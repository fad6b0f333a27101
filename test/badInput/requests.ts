import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, InjectOptions, RouteOptions } from 'fastify';
import {
  listFieldPaths,
  mutateTextFields,
  serializeJson,
  type Mutation,
} from './mutations';
import { RESOURCE_FACTORIES, type ResourceOwner } from './resources';
import { NEW_ID, VALID_REQUESTS, type RequestInput } from './validInputs';

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;

export interface Route {
  method: (typeof METHODS)[number];
  url: string;
}

// Unlike the OpenAPI document, this includes hidden routes.
const routesByApi = new WeakMap<object, RouteOptions[]>();
subscribe('fastify.initialization', message => {
  const { fastify } = message as { fastify: FastifyInstance };
  const routes: RouteOptions[] = [];
  routesByApi.set(fastify, routes);
  fastify.addHook('onRoute', route => void routes.push(route));
});

export function listRoutes(api: object): Route[] {
  return routesByApi.get(api)!.flatMap(route =>
    METHODS.filter(method => route.method.includes(method)).map(method => ({
      method,
      url: route.url,
    })),
  );
}

export async function createValidInput(
  owner: ResourceOwner,
  { method, url }: Route,
): Promise<RequestInput> {
  const [, createResource] =
    Object.entries(RESOURCE_FACTORIES).find(([prefix]) =>
      url.startsWith(prefix),
    ) ?? [];
  return {
    params: await createResource?.(owner),
    ...(await VALID_REQUESTS[`${method} ${url}`]?.(owner)),
  };
}

export function listInputPaths(input: RequestInput) {
  const textPaths = (['params', 'query', 'form', 'upload'] as const).flatMap(
    part => Object.keys(input[part] ?? {}).map(key => `${part}.${key}`),
  );
  return [
    ...textPaths,
    ...(input.body ? listFieldPaths(input.body, 'body') : []),
  ];
}

/** encodeURIComponent throws on a lone surrogate, so each becomes the bytes of U+D800. */
function percentEncode(text: string) {
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function encodeFields(fields: Record<string, string>) {
  return Object.entries(fields)
    .map(([key, value]) => `${key}=${percentEncode(value)}`)
    .join('&');
}

function encodeUpload({ fileName, mimeType, content }: Record<string, string>) {
  return [
    '--boundary',
    'Content-Disposition: form-data; name="fileName"\r\n',
    fileName,
    '--boundary',
    'Content-Disposition: form-data; name="file"; filename="file"',
    `Content-Type: ${mimeType}\r\n`,
    content,
    '--boundary--',
  ].join('\r\n');
}

/** Returns the content type and the payload, if the request has a body. */
function encodeBody({ body, form, upload }: RequestInput, mutation: Mutation) {
  if (form) {
    const fields = mutateTextFields(form, 'form', mutation);
    return ['application/x-www-form-urlencoded', encodeFields(fields)];
  }
  if (upload) {
    const fields = mutateTextFields(upload, 'upload', mutation);
    return ['multipart/form-data; boundary=boundary', encodeUpload(fields)];
  }
  const json = body && serializeJson(body, 'body', mutation);
  return json
    ? ['application/json', json.replaceAll(NEW_ID, () => randomUUID())]
    : [];
}

export function buildRequest(
  { user }: ResourceOwner,
  { method, url }: Route,
  input: RequestInput,
  mutation: Mutation,
): InjectOptions {
  const params = mutateTextFields(input.params ?? {}, 'params', mutation);
  const query = mutateTextFields(input.query ?? {}, 'query', mutation);
  const path = url.replace(/:(\w+)|\*/g, (_match, name = '*') =>
    percentEncode(params[name] ?? ''),
  );
  const [contentType, payload] = encodeBody(input, mutation);
  return {
    method,
    url: `${path}?${encodeFields(query)}`,
    payload,
    headers: {
      authorization: `Bearer ${user.tokens().accessToken}`,
      cookie: input.cookie ?? '',
      ...(contentType && { 'content-type': contentType }),
    },
  };
}
