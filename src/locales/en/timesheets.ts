export const timesheets = {
  title: "Timesheet",
  month: "Month",
  format: "Excel · landscape A4",
  unfinishedMonth: "This month is not over, so published shifts that lie ahead are counted too.",
  contentsTitle: "In the file",
  contents: {
    days: { title: "Hours per person and day", description: "From published shifts only" },
    totals: {
      title: "Night, weekend and holiday totals",
      description: "Night is 20:00 – 06:00",
    },
    leave: { title: "Leave and absences", description: "As codes, without notes or reasons" },
  },
  auditNotice: "The file holds personal data. Each export is recorded in the audit log.",
  needsConnection: "Exporting needs a connection.",
  export: "Export timesheet",
};
