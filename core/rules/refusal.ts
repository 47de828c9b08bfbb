/** Why something was not done. The message is fit to show as it is. */
export interface Refusal {
  code: string;
  message: string;
  /** The message again, under the name of each field that caused it. */
  fields?: Record<string, string>;
}

export function refuse(code: string, message: string, field?: string): Refusal {
  return field ? { code, message, fields: { [field]: message } } : { code, message };
}

/** Missing and not-yours answer alike, so that an id tells nothing. */
export const NOT_FOUND = refuse('not_found', 'This is not here, or is not yours to see');
export const FORBIDDEN = refuse('forbidden', 'Your role does not allow this');

/** The record has moved on since the caller last saw it. */
export function stateChanged(message: string): Refusal {
  return refuse('changed', message);
}

/** Carries a refusal out of a request, on the server and in the app. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export function enforce(refusal: Refusal | null): void {
  if (refusal) throw new Refused(refusal);
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refused(NOT_FOUND);
  return record;
}
