import { useQuery } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ErrorState } from "@/components/ui/error-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useRequiredContext } from "@/hooks/use-required-context";
import type { Directory } from "@/lib/directory/directory";
import { directoryQuery, getMemoizedDirectory } from "@/offline/directory/directory-query";
import { useUserSession } from "@/providers/user-session-provider";

const DirectoryContext = createContext<Directory | null>(null);

export function useDirectory(): Directory {
  return useRequiredContext(DirectoryContext, "DirectoryProvider");
}

/** The outbox screen cannot open without the directory, and reinstalling would erase its entries. */
function KeptChangesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useVisibleOutboxEntries().length;
  if (count === 0) return null;
  return <Banner icon="clock" message={t("outbox.keptChanges", { count })} />;
}

/** Renders its children once the directory is known, so that no screen waits for it. */
export function DirectoryProvider({ children }: PropsWithChildren): ReactElement {
  const { staffId } = useUserSession();
  const { data, error, refetch } = useQuery(directoryQuery);

  if (data)
    return (
      <DirectoryContext value={getMemoizedDirectory(data, staffId)}>{children}</DirectoryContext>
    );
  return (
    <View className="w-full max-w-content flex-1 justify-center self-center px-5">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      {error && <KeptChangesBanner />}
    </View>
  );
}
