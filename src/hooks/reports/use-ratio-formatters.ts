import { useTranslation } from "react-i18next";

import type { Ratio } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { computeRate, type RateName } from "@/lib/reports/report";

interface RatioFormatters {
  /** "84%" or "—". */
  formatRate: (ratio: Ratio) => string;
  /** "412 of 490". */
  formatFraction: (ratio: Ratio) => string;
  /** "412 of 490 done". */
  describeRatio: (name: RateName, ratio: Ratio) => string;
}

export function useRatioFormatters(): RatioFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();

  function formatFraction({ count, total }: Ratio): string {
    if (total === 0) return t("reports.noData");
    return t("reports.fraction", { part: formatNumber(count), total: formatNumber(total) });
  }

  return {
    formatFraction,
    formatRate: (ratio) => formatPercent(computeRate(ratio)),
    describeRatio: (name, ratio) =>
      ratio.total === 0
        ? t(`reports.emptyRatios.${name}`)
        : t(`reports.ratios.${name}`, { fraction: formatFraction(ratio) }),
  };
}
