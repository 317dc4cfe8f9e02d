import type { ReactNode } from "react";

import { Touchable } from "@/components/ui/touchable";

interface CheckboxLabelProps {
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** Makes a whole row tick the box inside it. */
export function CheckboxLabel(props: CheckboxLabelProps) {
  return (
    <Touchable role="checkbox" feedback="row" className="flex-1" {...props} />
  );
}
