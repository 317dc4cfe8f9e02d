import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface DisclosureProps {
  /** What the row shows before its chevron. */
  heading: (isOpen: boolean) => ReactNode;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that unfolds in place. */
export function Disclosure({
  heading,
  startsOpen = false,
  children,
}: DisclosureProps) {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View>
      <Touchable
        role="button"
        feedback="row"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-[52px] flex-row items-center gap-2 px-4 py-3"
      >
        {heading(isOpen)}
        <Icon
          name={isOpen ? "chevron-up" : "chevron-down"}
          size={16}
          color="faint"
        />
      </Touchable>
      {isOpen && children}
    </View>
  );
}
