import { expect, test } from "vitest";

import { arrangeShelf, formatFileSize } from "./shelf";

test("a download stays on the shelf when the server replaces or withdraws it", () => {
  const paper = (id, sha256 = "first") => ({ id, sha256 });
  expect(
    arrangeShelf(
      [paper("new"), paper("kept"), paper("replaced", "second")],
      [paper("withdrawn"), paper("replaced"), paper("kept")],
    ),
  ).toEqual([
    { paper: paper("new"), cache: "absent" },
    { paper: paper("kept"), cache: "current" },
    { paper: paper("replaced", "second"), cache: "outdated" },
    { paper: paper("withdrawn"), cache: "current" },
  ]);
});

test("sizes are short and never zero", () => {
  expect([1, 105_312, 999_500, 12_340_000].map(formatFileSize)).toEqual([
    "1 KB",
    "106 KB",
    "1.0 MB",
    "12.3 MB",
  ]);
});
