import { render, screen } from '@testing-library/react-native';
import { InsecureBuild } from '@/app/auth/InsecureBuild';

// It requires its native module at import, and publishes no mock.
jest.mock('react-native-maps', () => ({}));

/** Runs the production entry point with `apiUrl` as its setting, and returns the root component's name. */
function getRootComponentName(apiUrl: string) {
  const registerRootComponent = jest.fn();
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.isolateModules(() => {
    jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent }));
    jest.requireActual('@/index');
  });
  return registerRootComponent.mock.lastCall[0].name;
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each([
  ['http://staff.example.com', 'InsecureBuild'],
  ['', 'InsecureBuild'],
  ['https://staff.example.com', 'App'],
])('a release build for the backend %j starts as %s', (apiUrl, expectedName) => {
  expect(getRootComponentName(apiUrl)).toBe(expectedName);
});

test('InsecureBuild tells the user why the app cannot start', async () => {
  render(<InsecureBuild />);
  expect(await screen.findByText(/without a secure \(https\) server address/)).toBeVisible();
});
