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

/** The first outstanding step of an open ticket that is past its deadline. */
export function findMissedDeadline(ticket: Ticket, now: number): TicketDeadline | undefined {
  if (!isTicketOpen(ticket)) return undefined;
  return listDeadlines(ticket, now).find(({ isLate, reachedAt }) => isLate && !reachedAt);
}

export function isTicketLate(ticket: Ticket, now: number): boolean {
  return findMissedDeadline(ticket, now) !== undefined;
}

export function getElapsedMs({ reportedAt, resolvedAt }: Ticket, now: number): number {
  return (resolvedAt ? Date.parse(resolvedAt) : now) - Date.parse(reportedAt);
}
