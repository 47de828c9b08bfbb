/** True under `npm run test:long`, which runs the same tests at full size. */
export const IS_LONG_RUN = import.meta.env.MODE === 'long';

/** Upper bound on the duration of one test. */
export const TEST_TIMEOUT_MS = (IS_LONG_RUN ? 45 : 5) * 60_000;
