import { deepStrictEqual } from 'node:assert';
import { API_PREFIX, routes, type RouteName, type Routes } from '@lanyard/core/api';
import { pathTo, type Answered, type Route, type Sent } from '@lanyard/core/api/route';
import type { Refusal } from '@lanyard/core/rules/refusal';

type Input<Name extends RouteName> = Sent<Routes[Name], { name: string; bytes: Buffer | string }> & {
  headers?: Record<string, string>;
};

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  file?: { name: string; bytes: Buffer | string };
  headers?: Record<string, string>;
}

type Output<Name extends RouteName> = Answered<Routes[Name], Buffer>;

/** Calls the API by route name, over HTTP, as whoever holds the token. */
export function clientFor(url: string, token?: string) {
  function send<Name extends RouteName>(name: Name, input?: Input<Name>) {
    const route: Route = routes[name];
    const { params, query = {}, body, file, headers } = (input ?? {}) as RequestParts;
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const form = new FormData();
    if (file) form.set('file', new Blob([file.bytes]), file.name);

    return fetch(`${url}${API_PREFIX}${pathTo(route, params)}${search.size ? `?${search}` : ''}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: file ? form : JSON.stringify(body),
    });
  }

  return {
    token,
    send,

    /** The answer, which must be just what the route table declares: no field missing, and none more. */
    async call<Name extends RouteName>(name: Name, input?: Input<Name>): Promise<Output<Name>> {
      const response = await send(name, input);
      if (!response.ok) throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
      const { answer: schema }: Route = routes[name];
      if (schema === 'file') return Buffer.from(await response.arrayBuffer()) as Output<Name>;
      const answer = await response.json();
      deepStrictEqual(answer, schema.parse(answer));
      return answer as Output<Name>;
    },

    /** The refusal, of a call that must be refused. */
    async refusal<Name extends RouteName>(
      name: Name,
      input?: Input<Name>,
    ): Promise<Refusal & { status: number }> {
      const response = await send(name, input);
      if (response.ok) throw new Error(`${name} was not refused`);
      return { status: response.status, ...((await response.json()) as Refusal) };
    },
  };
}

export type Client = ReturnType<typeof clientFor>;

/** The statuses of calls made at the same moment, lowest first. */
export async function statusesOf(responses: Promise<Response>[]) {
  return (await Promise.all(responses)).map(({ status }) => status).sort();
}
