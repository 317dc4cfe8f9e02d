import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { i18n } from "@/lib/i18n";

import { PdfView } from "./pdf-view";

jest.mock("react-native-pdf", () => "Pdf");
jest.mock("@/services/log");

function openReader() {
  render(
    <I18nextProvider i18n={i18n}>
      <PdfView paper={{ id: "notes" }} uri="file:///notes.pdf" />
    </I18nextProvider>,
  );
  return screen.UNSAFE_getByType("Pdf");
}

test("the reader reopens at the page last read", () => {
  const reader = openReader();
  fireEvent(reader, "pageChanged", 4, 9);
  expect(screen.getByText("4 / 9")).toBeOnTheScreen();
  expect(reader.props.page).toBe(1);

  screen.unmount();
  expect(openReader().props.page).toBe(4);
});

test("a file that will not open says what to do", async () => {
  fireEvent(openReader(), "error", new Error("Not a PDF"));
  expect(await screen.findByText(/重新下载/)).toBeOnTheScreen();
});
