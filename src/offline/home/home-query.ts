import { getHomeSummary } from "@/api/generated/api";
import { defineQuery } from "@/offline/queries";

export const homeSummaryQuery = defineQuery(["home"], () => getHomeSummary());
