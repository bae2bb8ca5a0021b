export const DEMO_EMAILS = {
  admin: "ayse.yildirim@example.org",
  manager: "elif.kaya@example.org",
  staff: "zeynep.aydin@example.org",
  technician: "okan.koc@example.org",
};
