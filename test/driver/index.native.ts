// The driver under Jest: the real routes and client, on a simulated handset.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ActionSheetIOS, AppState, Platform, StyleSheet } from 'react-native';

import {
  asyncStorage,
  handset,
  networkListeners,
  networkState,
  resetHandset,
} from '../support/handset';
import { withRealHttp } from '../support/real-http';
import { storedAs } from '../support/samples';

const http = withRealHttp();
const PATIENCE_MS = 4000;
const BETWEEN_TAPS_MS = 450;

export const { expect } = globalThis;
export const appStateListeners = new Set();

const step = (work) =>
  act(async () => {
    work();
    await http.settle();
  });
const advance = (ms) => step(() => jest.advanceTimersByTime(ms));

/** A phone crashes on these, and the test renderer would let them pass. */
const strayText = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : strayText(child)
      );

async function eventually(check) {
  expect(strayText({ children: [screen.toJSON() ?? []].flat() })).toEqual([]);
  for (let waited = 0; waited < PATIENCE_MS; waited += 100) {
    try {
      return await check();
    } catch {
      await advance(100);
    }
  }
  return check();
}

async function fire(find, ...event) {
  const target = await eventually(find);
  await step(() => fireEvent(target, ...event));
  await advance(BETWEEN_TAPS_MS);
}

async function launch(path = '/') {
  renderRouter('src/app', { initialUrl: path });
  await advance(0);
  await advance(100);
}

const press = (find) => fire(find, 'press');
const byRole = (role, name) => () => screen.getAllByRole(role, { name })[0];
const byText = (words) => screen.queryAllByText(words, { exact: false });
const labelOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

const app = {
  eventually,
  tap: (name, role = 'button') => press(byRole(role, name)),
  tapId: (id) =>
    press(() => screen.getByTestId(id, { hidden: id.startsWith('pin-') })),
  tab: (name) => app.tapId(`tab-${name}`),
  segment: (name) => app.tap(name, Platform.OS === 'ios' ? 'button' : 'tab'),
  hold: (words) => fire(() => screen.getByText(words), 'longPress'),
  type: (label, typed) =>
    fire(() => screen.getByLabelText(label), 'changeText', typed),
  sees: (words) =>
    eventually(() => screen.getAllByText(words, { exact: false })),
  lacks: (words) => eventually(() => expect(byText(words).length).toBe(0)),
  seesButton: (name) => eventually(byRole('button', name)),
  ids: async (pattern) =>
    screen.queryAllByTestId(pattern).map(({ props }) => props.testID),
  labels: async (id) => screen.queryAllByTestId(id).map(labelOf),
  rows: async (card) =>
    (card ? within(screen.getByTestId(`card-${card}`)) : screen)
      .queryAllByRole('listitem')
      .map(labelOf),
  fontOf: async (words) =>
    StyleSheet.flatten(screen.getByText(words).props.style).fontFamily,

  async open(path, { at, clock, ...stored } = {}) {
    handset.position ??= at;
    if (!handset.position) handset.answer = 'denied';
    storedAs(stored).forEach(([key, value]) =>
      asyncStorage.items.set(key, value)
    );
    await launch(path);
  },
  async relaunch(path) {
    screen.unmount();
    await advance(0);
    await launch(path);
  },
  async pass(seconds, each = 1) {
    for (let passed = 0; passed < seconds; passed += each)
      await advance(each * 1000);
  },
  async choose(option) {
    if (Platform.OS === 'android')
      return press(() => screen.getAllByText(option).at(-1));
    const [{ options }, answer] =
      ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    await step(() => answer(options.indexOf(option)));
  },
  moveDown: (name) =>
    fire(byRole('button', `Reorder ${name}`), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  setOnline: (isOnline) =>
    step(() => {
      handset.isOnline = isOnline;
      networkListeners.forEach((listener) => listener(networkState()));
    }),
  setVisible: (isVisible) =>
    step(() =>
      appStateListeners.forEach((listener) =>
        listener(isVisible ? 'active' : 'background')
      )
    ),
};

/** What the libraries say only because no native view is there. */
const NO_NATIVE_VIEW =
  /Screen native module|animatedRef is not init|scrollable node handle/;
const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    const message = parts.map(String).join(' ');
    if (!NO_NATIVE_VIEW.test(message)) complaints.push(message);
  });
}
export const takeComplaints = () => complaints.splice(0);
afterEach(() => expect(takeComplaints()).toEqual([]));

beforeEach(() => {
  jest.clearAllMocks();
  resetHandset();

  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function test(name, body) {
  globalThis.test(name, () => body({ app, agency: http.agency }));
}
test.skip = globalThis.test.skip;
