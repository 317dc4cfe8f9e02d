import { useState } from "react";

/** A screen's sheets, of which one is open at a time. */
export function useSheets<Name extends string>() {
  const [openName, showSheet] = useState<Name | null>(null);

  /** A sheet closes only itself: it may finish sliding away after the next has opened. */
  const sheet = (name: Name) => ({
    open: openName === name,
    onClose: () => showSheet((current) => (current === name ? null : current)),
  });

  return { sheet, showSheet };
}
