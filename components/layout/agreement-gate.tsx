import type { ReactNode } from "react";

import { WelcomeScreen } from "@/components/legal/welcome-screen";
import { useHasAgreed } from "@/store/agreement";

const LEGAL_ROUTE = "(pages)/legal/[page]";

/**
 * Until the user agrees, every screen but the legal pages shows the welcome.
 * Nothing navigates, so the link that opened the app still leads where it pointed.
 */
export function AgreementGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}) {
  const hasAgreed = useHasAgreed();
  return hasAgreed || routeName === LEGAL_ROUTE ? children : <WelcomeScreen />;
}
