import { type Context, useContext } from "react";

export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`component is not a descendant of ${providerName}`);
  return value;
}
