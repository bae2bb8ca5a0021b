import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";

export interface TicketDeadline {
  kind: "response" | "repair" | "planned";
  dueAt: string;
  /** When it was met or missed for good; null while the work is outstanding. */
  reachedAt: string | null;
  isLate: boolean;
}

/** An unsent report has no deadlines yet. */
export function listDeadlines(ticket: Ticket, now: number): TicketDeadline[] {
  const deadlines = [
    { kind: "response", dueAt: ticket.responseDueAt, reachedAt: ticket.respondedAt },
    {
      kind: ticket.planId ? "planned" : "repair",
      dueAt: ticket.repairDueAt,
      reachedAt: ticket.resolvedAt,
    },
  ] as const;
  return deadlines.flatMap(({ kind, dueAt, reachedAt }) => {
    if (!dueAt) return [];
    const isLate = (reachedAt ? Date.parse(reachedAt) : now) > Date.parse(dueAt);
    return { kind, dueAt, reachedAt, isLate };
  });
}

/** True while an open ticket's outstanding step is past its deadline. */
export function isTicketLate(ticket: Ticket, now: number): boolean {
  return (
    isTicketOpen(ticket) &&
    listDeadlines(ticket, now).some(({ isLate, reachedAt }) => isLate && !reachedAt)
  );
}

export function getElapsedMs({ reportedAt, resolvedAt }: Ticket, now: number): number {
  return (resolvedAt ? Date.parse(resolvedAt) : now) - Date.parse(reportedAt);
}
