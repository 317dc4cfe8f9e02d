export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

export const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

export const sheet = (page) => page.getByRole("dialog");

/** A covered screen stays in the document, so only what is visible counts. */
export const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });
