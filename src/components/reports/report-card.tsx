import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

interface ReportCardProps {
  title: string;
  description: string;
  total?: string;
}

export function ReportCard({
  title,
  description,
  total,
  children,
}: PropsWithChildren<ReportCardProps>): ReactElement {
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          {total !== undefined && <Text variant="section">{total}</Text>}
        </View>
        <Text variant="caption" color="content-secondary">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}
