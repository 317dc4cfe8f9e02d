import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";

import { AppProviders } from "@/components/layout/app-providers";

// The router's test library swaps in a mock of Reanimated that is too thin for the sheets.
jest.dontMock("react-native-reanimated");

/** Queries settle outside act(), as on a phone, and the test renderer gives views no native handle. */
const TEST_RENDERER_NOISE = /act\(\.\.\.\)|scrollable node handle/;

/** Fails any test during which the app logs an error or a warning. */
export function forbidConsoleNoise() {
  let noise;
  beforeEach(() => {
    noise = [];
    for (const level of ["error", "warn"])
      jest.spyOn(console, level).mockImplementation((...parts) => {
        if (!TEST_RENDERER_NOISE.test(parts[0])) noise.push(parts.join(" "));
      });
  });
  afterEach(() => expect(noise).toEqual([]));
}

export function launch(services, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
}

export const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Gives a size to the views that wait for one, so that charts draw. */
export async function layOut() {
  const layout = { x: 0, y: 0, width: 360, height: 600 };
  await act(async () => {
    for (const view of screen.UNSAFE_root.findAll(
      ({ type, props }) => type === "View" && props.onLayout,
    ))
      view.props.onLayout({ nativeEvent: { layout } });
  });
}

export async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settle();
}

export async function expectText(text) {
  expect(
    (await screen.findAllByText(text, { exact: false }))[0],
  ).toBeOnTheScreen();
}
