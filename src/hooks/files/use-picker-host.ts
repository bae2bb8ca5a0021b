import { createContext, useRef, useState } from "react";

interface HostValues {
  /** What the user has entered, as JSON. It is restored if the system kills the app meanwhile. */
  getValues: () => unknown;
  restoreValues: (values: unknown) => void;
}

/** The form or composer that a file picker adds to. */
export interface PickerHost extends HostValues {
  isImporting: boolean;
  /** `result` tells whether every picked file reached the host. */
  trackImport: (result: Promise<boolean>) => void;
  /** Resolves with false if a file failed meanwhile, so that nothing is sent without it. */
  waitForImports: () => Promise<boolean>;
}

export const PickerHostContext = createContext<PickerHost | undefined>(undefined);

export function usePickerHost(values: HostValues): PickerHost {
  const importsRef = useRef(new Set<Promise<boolean>>());
  const [isImporting, setIsImporting] = useState(false);

  return {
    ...values,
    isImporting,
    trackImport(result) {
      importsRef.current.add(result);
      setIsImporting(true);
      void result.finally(() => {
        importsRef.current.delete(result);
        setIsImporting(importsRef.current.size > 0);
      });
    },
    waitForImports: async () => (await Promise.all(importsRef.current)).every(Boolean),
  };
}
