import { PortalProvider } from "@gorhom/portal";
import { createContext, type PropsWithChildren, type ReactElement, useState } from "react";

import { type Confirmation, ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ContentBehindSheets, SheetStackProvider } from "@/components/ui/sheet-stack";
import { useRequiredContext } from "@/hooks/use-required-context";

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks in a bottom sheet and resolves with the answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "SheetProvider");
}

/** Sheets render here, so their content sees only the contexts above this provider. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation: RequestConfirmation = (confirmation) =>
    new Promise((resolve) => setRequest({ confirmation, resolve }));

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetStackProvider>
        <PortalProvider>
          <ContentBehindSheets>{children}</ContentBehindSheets>
          {request && (
            <ConfirmSheet
              {...request.confirmation}
              onAnswer={(isConfirmed) => {
                setRequest(null);
                request.resolve(isConfirmed);
              }}
            />
          )}
        </PortalProvider>
      </SheetStackProvider>
    </ConfirmationContext>
  );
}
