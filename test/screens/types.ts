import type { PathParams, UserName } from './data';

/** A string matches a control's whole accessible name, or a substring of a text. */
export type Matcher = string | RegExp;

export interface TabEntry {
  name: Matcher;
  readyText: Matcher;
}

export interface DialogEntry {
  /** Values to type first, by field label. */
  inputs?: Record<string, string>;
  openButton: Matcher;
  /** Text that is visible only while the dialog is open. */
  readyText: Matcher;
  /** Closes the dialog without changing any data. */
  closeButton: string;
}

export interface ScreenEntry {
  /** The name under which the navigator registers the screen. */
  screen: string;
  /** Distinguishes entries for the same screen. */
  variant?: string;
  user: UserName;
  /** The URL path, with a leading slash. */
  getPath: (params: PathParams) => string;
  /** Text that is visible once the screen's data has loaded. */
  readyText: Matcher;
  /** The tabs at phone width, except the initial one. */
  tabs?: TabEntry[];
  /** The dialogs that open from the initial tab. */
  dialogs?: DialogEntry[];
}
