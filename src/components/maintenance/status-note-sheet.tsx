import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TicketStatus } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { NoteSheet } from "@/components/ui/note-sheet";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useTicketActions } from "@/hooks/maintenance/use-ticket-actions";
import { getReopenedStatus, type Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

interface StatusNoteSheetProps extends SheetVisibility {
  ticket: Ticket;
  step: "hold" | "resolve" | "reopen";
}

/** Takes the note of a status change, which only resolving requires. */
export function StatusNoteSheet({
  ticket,
  step,
  ...visibility
}: StatusNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setStatus } = useTicketActions(ticket);
  const directory = useDirectory();
  const statusesByStep: Record<typeof step, TicketStatus> = {
    hold: "on_hold",
    resolve: "resolved",
    reopen: getReopenedStatus(ticket, directory),
  };
  const status = statusesByStep[step];

  return (
    <NoteSheet
      {...visibility}
      title={t(`maintenance.noteSheets.${step}.title`)}
      subtitle={
        status === "reported"
          ? t("maintenance.noteSheets.reopen.unassignedSubtitle")
          : t(`maintenance.noteSheets.${step}.subtitle`)
      }
      fieldLabel={t(`maintenance.noteSheets.${step}.fieldLabel`)}
      submitLabel={t(`maintenance.noteSheets.${step}.submitLabel`)}
      maxLength={API_LIMITS.TicketStatusUpdate.note.maxLength}
      requiredMessage={step === "resolve" ? t("errors.resolution_required") : undefined}
      onSubmit={(note) => setStatus(status, note)}
    />
  );
}
