import type { PrivacyRequestKind, PrivacyRequestRead } from "@/api/generated/api.schemas";

import type { ApiUser } from "./api";

export async function createPrivacyRequest(user: ApiUser, kind: PrivacyRequestKind) {
  return (await user.callApi<PrivacyRequestRead>("POST", "/privacy-requests", { kind })).id;
}

export function completePrivacyRequest(admin: ApiUser, requestId: string) {
  return admin.callApi("POST", `/privacy-requests/${requestId}/complete`);
}
