import type { TicketRead } from "@/api/generated/api.schemas";
import { listLocalAssets, matchAssets } from "@/lib/maintenance/asset-suggestions";

import { buildTicket } from "../../support/tickets";

function matchTickets(text: string, ...tickets: Partial<TicketRead>[]) {
  return matchAssets(listLocalAssets(tickets.map(buildTicket), "department"), text);
}

test("spellings of one asset give one suggestion", () => {
  const { suggestions } = matchTickets("monit", { asset: "Monitör 3" }, { asset: "MONITOR 3" });

  expect(suggestions.map(({ asset }) => asset)).toEqual(["Monitör 3"]);
});

test("another department's asset is not suggested", () => {
  expect(matchTickets("", { departmentId: "other-department" }).suggestions).toEqual([]);
});

test("an open ticket is found despite a newer closed one", () => {
  const { openTicket } = matchTickets(
    "infusion pump 12 ",
    { id: "closed", status: "closed", resolvedAt: "2027-02-01T08:00:00Z" },
    { id: "open" },
  );

  expect(openTicket?.id).toBe("open");
});

test("a part of an asset's name is not a duplicate", () => {
  expect(matchTickets("Infusion pump 1", { asset: "Infusion pump 12" }).openTicket).toBeNull();
});
