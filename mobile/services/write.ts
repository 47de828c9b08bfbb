import type { RouteName } from '@lanyard/core/api';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { randomUUID } from 'expo-crypto';
import { refusalOf } from '@/utils/refusals';
import { api, isOutcomeUnknown, type Answer, type Input } from './api';
import { refreshEverything } from './cache';

/**
 * `operationId` is for an `input` that differs between retries, such as a GPS fix. Calls with the same
 * `operationId` are retries, and a different one starts a new operation with a new idempotency key.
 */
export type Write<Name extends RouteName> = (
  input: Input<Name>,
  operationId?: string,
) => Promise<Answer<Name>>;

interface Operation {
  id: string | undefined;
  idempotencyKey: string;
  /** The fingerprint of the first attempt whose outcome is unknown. */
  unconfirmedFingerprint?: string;
}

const EARLIER_ATTEMPT_APPLIED = refuse(
  'earlier_attempt_applied',
  'Your earlier try did go through, so changes since then may be missing. Go back to check it. Sending this again makes a new one',
);

/**
 * Returns a function that calls the route `name` and then invalidates all server data. It reuses one
 * idempotency key until a call succeeds, so a retry after a timeout is applied at most once.
 */
export function createWrite<Name extends RouteName>(name: Name): Write<Name> {
  let pendingOperation: Operation | null = null;

  return async (input, operationId) => {
    if (!pendingOperation || pendingOperation.id !== operationId) {
      pendingOperation = { id: operationId, idempotencyKey: randomUUID() };
    }
    const operation = pendingOperation;
    const fingerprint = operationId ?? JSON.stringify(input);
    let isReplay = false;
    let response: Answer<Name>;
    try {
      response = await api(name, input, {
        idempotencyKey: operation.idempotencyKey,
        onReplay() {
          isReplay = true;
        },
      });
    } catch (error) {
      if (isOutcomeUnknown(refusalOf(error))) operation.unconfirmedFingerprint ??= fingerprint;
      throw error;
    } finally {
      void refreshEverything();
    }

    pendingOperation = null;
    const { unconfirmedFingerprint } = operation;
    const hasInputChanged = unconfirmedFingerprint !== undefined && unconfirmedFingerprint !== fingerprint;
    // The server ignores the input of a repeated key, so reporting success would hide the loss of an edit.
    if (isReplay && hasInputChanged) throw new Refused(EARLIER_ATTEMPT_APPLIED);
    return response;
  };
}
