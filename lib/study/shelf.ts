import unionBy from "lodash/unionBy";

interface Versioned {
  id: string;
  sha256: string;
}

export interface Shelved<Paper> {
  paper: Paper;
  /** "outdated" still opens: the server has a newer file than the one on the device. */
  cache: "absent" | "current" | "outdated";
}

/** The server's list, then downloads that it has since withdrawn. */
export function arrangeShelf<Paper extends Versioned>(
  listed: readonly Paper[],
  cached: readonly Paper[],
): Shelved<Paper>[] {
  const hashes = new Map(cached.map(({ id, sha256 }) => [id, sha256]));
  return unionBy(listed, cached, "id").map((paper) => {
    if (!hashes.has(paper.id)) return { paper, cache: "absent" };
    return {
      paper,
      cache: hashes.get(paper.id) === paper.sha256 ? "current" : "outdated",
    };
  });
}

export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1000).toFixed(1)} MB`;
}
