import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { getDayPeriod, getFirstName } from "@/lib/home/greeting";
import { useDirectory } from "@/providers/directory-provider";

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dayPeriod = getDayPeriod(formatTime(useNow()));
  const name = getFirstName(useDirectory().currentStaff.fullName);

  // Without the padding, the scroll view clips the dot of a capital İ.
  return (
    <Text role="heading" variant="title" className="pt-0.5">
      {t(`home.greetings.${dayPeriod}`, { name })}
    </Text>
  );
}
