import type { z } from 'zod';
import type { Role } from '../rules/people';

/**
 * Who may call a route: anyone; any session, also one that is waiting for a code; or a confirmed
 * session whose user has one of the roles. Every user has the staff role.
 */
export type Access = 'anyone' | 'any-session' | readonly Role[];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one part named `file` of at most this size. */
  upload?: { maxBytes: number };
  /** JSON of this shape, or a file. */
  answer: z.ZodType | 'file';
}

export const STAFF = ['staff'] as const;
export const FINANCE = ['finance'] as const;
export const ADMIN = ['admin'] as const;

export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table;
}

export const INPUT_PARTS = ['params', 'query', 'body'] as const;
type Part<R extends Route> = Extract<keyof R, (typeof INPUT_PARTS)[number]>;
type OptionalPart<R extends Route> = { [P in Part<R>]: object extends z.input<R[P]> ? P : never }[Part<R>];
type FilePart<R extends Route, File> = R extends { upload: object } ? { file: File } : unknown;

/** What a caller sends. A part whose fields are all optional may be left out. */
export type Sent<R extends Route, File> = { [P in Exclude<Part<R>, OptionalPart<R>>]: z.input<R[P]> } & {
  [P in OptionalPart<R>]?: z.input<R[P]>;
} & FilePart<R, File>;

/** What a handler is given, once the schemas have passed. */
export type Received<R extends Route, File> = { [P in Part<R>]: z.output<R[P]> } & FilePart<R, File>;

export type Answered<R extends Route, File> = R['answer'] extends z.ZodType ? z.output<R['answer']> : File;

export function pathTo(route: Route, params: Record<string, string | number> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
