import type { Readable } from 'node:stream';
import type { Answered, Received, Route } from '@lanyard/core/api/route';
import type { FastifyReply } from 'fastify';
import type { Call, StaffCall } from '../call';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface Download {
  type: string;
  /** Set for a file to be saved rather than shown. */
  saveAs?: string;
  body: Buffer | Readable;
}

export interface OpenCall extends Call {
  reply: FastifyReply;
}

export interface SessionCall extends OpenCall, StaffCall {
  sessionId: string;
}

export interface UploadCall extends StaffCall {
  /** Opens the transaction, once the slow work on the file is done. */
  commit<Answer>(work: (call: StaffCall) => Promise<Answer>): Promise<Answer>;
}

type CallFor<R extends Route> = R['access'] extends 'anyone'
  ? OpenCall
  : R['access'] extends 'any-session'
    ? SessionCall
    : R extends { upload: object }
      ? UploadCall
      : StaffCall;

/** A write by signed-in staff, uploads aside, is called inside one transaction. */
export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (
    call: CallFor<Table[Name]>,
    input: Received<Table[Name], Upload>,
  ) => Promise<Answered<Table[Name], Download>>;
};
