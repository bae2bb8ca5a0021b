import { CoverRequestListScreen } from "@/screens/cover/cover-request-list-screen";
import { CoverRequestScreen } from "@/screens/cover/cover-request-screen";
import { NewCoverRequestScreen } from "@/screens/cover/new-cover-request-screen";
import { SickCallScreen } from "@/screens/cover/sick-call-screen";
import { OnDutyScreen } from "@/screens/duty/on-duty-screen";
import { SharedRosterScreen } from "@/screens/duty/shared-roster-screen";

export const coverRoutes = {
  CoverRequests: { screen: CoverRequestListScreen, linking: "cover" },
  CoverRequest: { screen: CoverRequestScreen, linking: "cover/:requestId" },
  NewCoverRequest: { screen: NewCoverRequestScreen, linking: "cover/new/:shiftId/:staffId" },
  SickCall: { screen: SickCallScreen, linking: "sick-call/:staffId" },
  OnDuty: { screen: OnDutyScreen, linking: "on-duty" },
  SharedRoster: { screen: SharedRosterScreen, linking: "shared-roster" },
};
