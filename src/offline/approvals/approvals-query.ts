import { listApprovals } from "@/api/generated/api";
import { defineQuery } from "@/offline/queries";

export const approvalsQuery = defineQuery(["approvals"], () => listApprovals());
