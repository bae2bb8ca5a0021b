import { AuditLogScreen } from "@/screens/privacy/audit-log-screen";
import { PrivacyNoticeScreen } from "@/screens/privacy/privacy-notice-screen";
import { PrivacyRequestsScreen } from "@/screens/privacy/privacy-requests-screen";
import { PrivacyScreen } from "@/screens/privacy/privacy-screen";

export const privacyRoutes = {
  Privacy: { screen: PrivacyScreen, linking: "privacy" },
  PrivacyNotice: { screen: PrivacyNoticeScreen, linking: "privacy/notice" },
  PrivacyRequests: { screen: PrivacyRequestsScreen, linking: "privacy-requests" },
  AuditLog: { screen: AuditLogScreen, linking: "audit-log" },
};
