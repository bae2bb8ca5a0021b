import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { exportPersonalData } from "@/api/generated/api";
import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getDownloadExpiry } from "@/lib/privacy/privacy-request";
import { useDirectory } from "@/providers/directory-provider";

export function DataFileDownload({
  request,
}: {
  request: PrivacyRequestRead;
}): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff, facility, getStaff } = useDirectory();
  const { formatDate } = useFormatters();
  const shareExport = useShareExport();
  const expiresAt = getDownloadExpiry(request, useNow());
  const isOwnRequest = request.staffId === currentStaff.id;

  if (expiresAt === null || getStaff(request.staffId)?.isAnonymized) return null;
  return (
    <View className="gap-2">
      <Button
        label={t("privacy.download")}
        icon="download"
        size="small"
        variant={isOwnRequest ? "primary" : "secondary"}
        isLoading={shareExport.isRunning}
        onPress={() =>
          shareExport.runAction("koridor-personal-data.json", (options) =>
            exportPersonalData(request.id, options),
          )
        }
      />
      <Text variant="caption" color="content-secondary" className="text-center">
        {t(isOwnRequest ? "privacy.downloadHint" : "privacy.adminDownloadHint", {
          date: formatDate(getLocalDate(expiresAt, facility.timeZone)),
        })}
      </Text>
    </View>
  );
}
