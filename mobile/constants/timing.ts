/** A call to the backend, or a wait for a GPS fix, gives up after this long. */
export const TIMEOUT_MS = 20_000;
/** How often the app in the foreground tells the server that its session is in use. */
export const HEARTBEAT_MS = 60_000;
/** How often a backend that does not answer is tried again. */
export const RECONNECT_MS = 3000;
/** A decision button is dead this long after it appears, so the second half of a double tap hits nothing. */
export const DOUBLE_TAP_MS = 700;
