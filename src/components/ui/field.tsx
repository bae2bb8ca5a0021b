import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function getFieldBoxClass(hasError: boolean, isFocused = false): string {
  const idleClass = isFocused ? "border-content" : "border-surface-inset";
  return `min-h-[52px] flex-row rounded-control border-2 ${hasError ? "border-danger" : idleClass} ${isFocused ? "bg-surface-raised" : "bg-surface-inset"}`;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
      {message}
    </Text>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = "",
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color="content-secondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="content-secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
