const MAX_MESSAGE_LENGTH = 300;

/** Default validator messages, JavaScript values, library error codes and control characters. */
const TECHNICAL_TEXT =
  /^Invalid |^Too (big|small)|expected .*received|\b(undefined|null|NaN|Infinity)\b|\[object|FST_|\p{Cc}/u;

export function isUserFacingMessage(message: string) {
  return message.length > 0 && message.length <= MAX_MESSAGE_LENGTH && !TECHNICAL_TEXT.test(message);
}
