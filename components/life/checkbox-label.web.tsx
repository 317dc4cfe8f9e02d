import type { ReactNode } from "react";

/** In a browser the box is a real input, which a label both names and ticks. */
export function CheckboxLabel({ children }: { children: ReactNode }) {
  return (
    <label className="min-w-0 flex-1 cursor-pointer active:bg-field">
      {children}
    </label>
  );
}
