import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMMKVString } from "react-native-mmkv";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Segments } from "@/components/ui/segments";
import { Touchable } from "@/components/ui/touchable";
import { useBillingCall } from "@/hooks/use-entitlement";

import type { Membership } from "../billing";
import { type Backend, backendOf, devStorage, SERVER_URL } from "./switches";

const MEMBERSHIPS: { value: Membership; label: string }[] = [
  { value: "free", label: "Free" },
  { value: "pro", label: "Pro" },
  { value: "lapsed", label: "Lapsed" },
];

const BACKENDS: { value: Backend; label: string }[] = [
  ...(SERVER_URL ? [{ value: "server" as const, label: "Server" }] : []),
  { value: "ok", label: "Stand-in" },
  { value: "timeout", label: "Time out" },
  { value: "refuse", label: "Refuse" },
];

/** A handle on the screen's edge that opens the switches of the stand-ins. */
export function DevControls() {
  const [open, setOpen] = useState(false);
  const [membership = "free", setMembership] = useMMKVString(
    "membership",
    devStorage,
  );
  const [backend, setBackend] = useMMKVString("backend", devStorage);
  const billing = useBillingCall();

  if (devStorage.getBoolean("hideControls")) return null;
  if (!open) {
    return (
      <Touchable
        role="button"
        label="Dev controls"
        onPress={() => setOpen(true)}
        className="bg-field"
        style={styles.handle}
      >
        <Icon name="construct" size={10} />
      </Touchable>
    );
  }
  return (
    <View style={styles.overlay}>
      <Card className="w-full max-w-column gap-4">
        <Section title="Store account">
          <Segments<string>
            label="Store account"
            options={MEMBERSHIPS}
            value={membership}
            onChange={(value) => {
              setMembership(value);
              billing.mutate("getEntitlement");
            }}
          />
        </Section>
        <Section title="Backend">
          <Segments
            label="Backend"
            options={BACKENDS}
            value={backendOf(backend)}
            onChange={setBackend}
          />
        </Section>
        <Button label="Done" onPress={() => setOpen(false)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    right: 0,
    top: "45%",
    width: 14,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  overlay: {
    position: "absolute",
    inset: 0,
    padding: 16,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "rgba(0,0,0,0.45)",
  },
});
