import { File } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { ActivityIndicator } from "react-native";
import { getWarnings } from "react-native-css-interop/test";

import { COLORS, FONTS } from "@/constants/theme";
import { eraseUserTables } from "@/db/user/erase";
import { listSavedReports } from "@/db/user/reports";
import { listPaperFiles } from "@/services/paper-files";
import { tokenStorage } from "@/services/token-storage";
import { useAiConsent } from "@/store/ai-consent";
import { useLiveAnswers } from "@/store/live-answers";
import { resetPersistedStores } from "@/store/persisted";
import { keepSession } from "@/store/session";
import { useEssayDraft } from "@/store/study";
import { countRows, installDatabase } from "@/test/support/device";
import { ROUTES, visitsOf } from "@/test/support/routes";

import {
  expectText,
  forbidConsoleNoise,
  launch,
  layOut,
  settle,
  tap,
} from "./support/app";
import { fillPhone, reportOn, servicesOn } from "./support/used-phone";

// One file, because each further one would load the whole app again.

let installed, db, services;

beforeAll(async () => {
  installed = await installDatabase();
  db = installed.db;
});
beforeEach(async () => {
  await eraseUserTables(db);
  resetPersistedStores();
  services = servicesOn(db);
});
afterAll(() => installed.uninstall());
forbidConsoleNoise();

test.each(ROUTES)("%s shows its content", async (route) => {
  const visits = visitsOf(await fillPhone(db, services));
  if (!visits[route])
    throw new Error(`Say what ${route} shows in test/support/routes.ts.`);
  const { at = route, shows } = visits[route];

  launch(services, at);
  await expectText(shows);
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0),
  );
  await layOut();
  await expectText(shows);
  // Classes that work in a browser and that NativeWind cannot apply on a phone.
  expect(Object.fromEntries(getWarnings())).toEqual({});
});

test("from the first launch, four steps lead to a report that can be saved", async () => {
  await keepSession("left in the keychain by an earlier install");
  launch(services);
  await tap("同意并开始");
  expect(tokenStorage.read()).toBeNull();

  await tap("开始四步选大学");
  await tap("河南", "radio");
  await tap(/物理类/, "radio");
  await tap("化学", "checkbox");
  await tap("生物", "checkbox");
  await tap(/下一步/);
  fireEvent.changeText(await screen.findByLabelText("高考总分"), "600");
  await tap(/下一步/);
  await tap(/下一步/);
  await tap("生成报告");

  await expectText((await reportOn(db)).items[0].college.name);
  await tap("保存报告");
  expect(await listSavedReports(db)).toHaveLength(1);
});

test("classes take the theme's colours and fonts, and follow a change of appearance", async () => {
  await fillPhone(db, services);
  launch(services, "/me");
  expect(await screen.findByText("触感反馈")).toHaveStyle({
    color: COLORS.light.main,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 24,
  });

  await tap(/外观/);
  await tap("深色", "radio");
  expect(screen.getByText("触感反馈")).toHaveStyle({ color: COLORS.dark.main });
});

test("deleting all data ends the AI calls in flight, and clears the database, the files and the keychain", async () => {
  const asInstalled = await countRows(db);
  const { record } = await fillPhone(db, services);
  useAiConsent.getState().grant();
  useEssayDraft.getState().edit({ text: "word ".repeat(60) });
  const aborted = (signal) =>
    new Promise((resolve) => signal.addEventListener("abort", resolve));
  // Neither call ends until it is stopped, and the grade then arrives all the same, a little late.
  services.remote.ai = {
    ask: (_request, { signal }) => aborted(signal),
    async gradeEssay(_request, { signal }) {
      await aborted(signal);
      await new Promise((resolve) => setTimeout(resolve, 150));
      return { score: 9, maxScore: 15, comments: [] };
    },
  };
  launch(services, "/report/share");
  await tap("分享长图");
  const picture = new File(shareAsync.mock.lastCall[0]);
  expect(await picture.text()).toBe("picture");
  act(() => router.push("/essay"));
  await tap("提交批改");
  await expectText("正在批改");
  act(() => router.push("/assistant?ai=1&question=学计算机好吗"));
  await waitFor(() => expect(useLiveAnswers.getState()).not.toEqual({}));
  expect(installed.holds("学计算机好吗")).toBe(true);

  act(() => router.push("/me"));
  await tap("删除本机全部数据");
  await tap("全部删除");

  await expectText("同意并开始");
  await settle();
  expect(useLiveAnswers.getState()).toEqual({});
  expect(await countRows(db)).toEqual(asInstalled);
  expect([record.title, "学计算机好吗"].filter(installed.holds)).toEqual([]);
  expect(await listPaperFiles()).toEqual([]);
  expect(picture.exists).toBe(false);
  expect(tokenStorage.read()).toBeNull();

  // The screens that lay under Me are gone too: the chat would have asked its question again.
  await tap("同意并开始");
  await expectText("还没有保存的报告");
  expect(router.canGoBack()).toBe(false);
});
