import { screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SCREENS } from '@/app/navigation/Navigator';
import { TABS } from '@/app/navigation/tabs';
import { CATALOGUE, CATALOGUE_NOW, formatEntryName } from '../screens/catalogue';
import { prepareScreenData } from '../screens/data';
import { startCompany } from './company';
import { openAppAs, tap, type } from './phone';

// setup.ts fails a test on any console error or warning.

let company, users, params;
beforeAll(async () => {
  company = await startCompany({ demo: true, now: CATALOGUE_NOW });
  ({ users, params } = await prepareScreenData(company.login));
});

/** A field's visible label is hidden from accessibility, so `matcher` is also tried as an input's label. */
function waitForText(matcher) {
  return waitFor(() => {
    const hasLabel = screen.queryAllByLabelText(matcher, { exact: false }).length > 0;
    if (!hasLabel) screen.getAllByText(matcher, { exact: false });
  });
}

async function visitDialog({ inputs = {}, openButton, readyText, closeButton }) {
  for (const [label, value] of Object.entries(inputs)) await type(label, value);
  await tap(openButton);
  // `getByType` also throws on a second modal, which iOS would not present.
  const modal = await waitFor(() => screen.UNSAFE_getByType(Modal));
  await within(modal).findAllByText(readyText, { exact: false });
  await tap(closeButton);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}

test('the catalogue has an entry for every registered screen', () => {
  const registeredNames = [...SCREENS.map(([name]) => name), ...TABS.map(({ name }) => name)];
  expect(new Set(CATALOGUE.map((entry) => entry.screen))).toEqual(new Set(registeredNames));
});

test.each(CATALOGUE.map((entry) => [formatEntryName(entry), entry]))(
  '%s renders with its dialogs and tabs',
  async (_, { user, getPath, readyText, dialogs = [], tabs = [] }) => {
    await openAppAs(company, users[user], getPath(params).slice(1));
    await waitForText(readyText);
    for (const dialog of dialogs) await visitDialog(dialog);
    for (const tab of tabs) {
      await tap(tab.name, 'tab');
      await waitForText(tab.readyText);
    }
  },
);
