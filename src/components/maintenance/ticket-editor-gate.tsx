import type { ReactElement } from "react";

import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { useTicket } from "@/hooks/maintenance/use-ticket";
import { isTicketEditor, type Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

interface TicketEditorGateProps {
  title: string;
  ticketId: string;
  children: (ticket: Ticket) => ReactElement;
}

/**
 * Loads the ticket of a form. The form stays open if the ticket is closed meanwhile, so that its
 * text is kept and saving explains the rejection.
 */
export function TicketEditorGate({
  title,
  ticketId,
  children,
}: TicketEditorGateProps): ReactElement {
  const directory = useDirectory();
  const query = useTicket(ticketId);
  return (
    <QueryScreen title={title} query={query}>
      {(ticket) =>
        isTicketEditor(ticket, directory) ? children(ticket) : <NoAccessScreen title={title} />
      }
    </QueryScreen>
  );
}
