import type { Fix } from '@lanyard/core/rules/geofence';

/** The page with the inbox and the places to stand, and the same as JSON for the app. */
export const DESK_PATH = '/dev';

export interface Message {
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
  html?: string;
  at: number;
}

export interface DeskState {
  /** Null leaves the position to the device. */
  position: Fix | null;
  messages: Message[];
}
