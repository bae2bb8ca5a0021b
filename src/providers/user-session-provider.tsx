import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, type ReactElement } from "react";

import { useRequiredContext } from "@/hooks/use-required-context";
import type { UserSession } from "@/offline/user-session";

const UserSessionContext = createContext<UserSession | null>(null);

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, "UserSessionProvider");
}

export function UserSessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: UserSession }>): ReactElement {
  return (
    <UserSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </UserSessionContext>
  );
}
