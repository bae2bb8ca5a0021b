import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type {
  AssetMaintenance,
  CalibrationRead,
  CalibrationResult,
} from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { CALIBRATION_TONES } from "@/constants/maintenance";
import type { Tone } from "@/constants/theme";
import { useOpenFile } from "@/hooks/files/use-file-sharing";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { countDaysBetween } from "@/lib/dates/local-date";
import { joinDetails } from "@/lib/text";

const DUE_DAY_COUNT = 30;

/** The returned function says when a calibration is due. `isShort` leaves out that word. */
export function useCalibrationState({ isShort = false } = {}): (
  dueDate: string,
  lastResult: CalibrationResult | null | undefined,
) => { text: string; tone: Tone } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const prefix = isShort ? "assets.calibration.short" : "assets.calibration";

  return (dueDate, lastResult) => {
    const count = countDaysBetween(today, dueDate);
    if (lastResult === "failed") return { text: t(`${prefix}.failed`), tone: "danger" };
    if (count < 0) return { text: t(`${prefix}.overdue`, { count: -count }), tone: "danger" };
    if (count === 0) return { text: t(`${prefix}.dueToday`), tone: "warning" };
    if (count <= DUE_DAY_COUNT) return { text: t(`${prefix}.dueIn`, { count }), tone: "warning" };
    return {
      text: t(`${prefix}.dueOn`, { date: formatDate(dueDate) }),
      tone: lastResult ? CALIBRATION_TONES[lastResult] : "neutral",
    };
  };
}

/** Opens the certificate, if there is one. */
export function CalibrationRow({ calibration }: { calibration: CalibrationRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openFile = useOpenFile();
  const { result, calibrationDate, reportNumber, validUntil, certificate } = calibration;
  return (
    <ListRow
      icon="approval"
      tone={CALIBRATION_TONES[result]}
      isPadded={false}
      title={joinDetails(t(`assets.calibration.results.${result}`), formatDate(calibrationDate))}
      description={joinDetails(
        t("assets.calibration.report", { reportNumber }),
        validUntil && t("assets.calibration.validity", { date: formatDate(validUntil) }),
      )}
      trailing={certificate && <Icon name="document" color="content-secondary" size={20} />}
      onPress={certificate ? () => openFile.runAction(certificate) : undefined}
    />
  );
}

export function CalibrationCard({
  maintenance: { calibrations, calibrationDueDate },
}: {
  maintenance: AssetMaintenance;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getState = useCalibrationState();
  const sheet = useSheet();
  const [last] = calibrations;
  const state = calibrationDueDate ? getState(calibrationDueDate, last?.result) : undefined;

  if (!state && !last) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="approval"
        tone={state?.tone}
        title={state?.text ?? t("assets.calibration.title")}
        description={
          last
            ? joinDetails(
                t(`assets.calibration.results.${last.result}`),
                formatDate(last.calibrationDate),
                last.certificate && t("assets.calibration.certificate"),
              )
            : t("assets.calibration.noResult")
        }
        onPress={last && sheet.open}
      />
      <Sheet {...sheet.props} title={t("assets.calibration.records")}>
        {calibrations.map((calibration) => (
          <CalibrationRow key={calibration.id} calibration={calibration} />
        ))}
      </Sheet>
    </Card>
  );
}
