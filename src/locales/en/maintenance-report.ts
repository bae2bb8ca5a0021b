export const maintenanceReport = {
  title: "Maintenance report",
  description: "Targets, costliest devices, audit workbook",
  monthCost: "This month's maintenance, all departments",
  onTime: "Within target",
  onTimeDescription: "A job counts once it is done or its time has run out.",
  measures: {
    response: "Work started in time",
    repair: "Repaired in time",
    planned: "Planned work on time",
  },
  fraction: "{{count}} of {{total}}",
  noTickets: "No tickets in this period",
  costliest: "Costliest devices",
  costliestDescription: "Labour and materials in this period",
  workbook: "Audit workbook",
  fileName: "device-audit",
  targets: {
    title: "Target times",
    hint: "Both count from the report, around the clock. A change applies to new faults.",
    responseMinutes: "Start work (min)",
    repairHours: "Repair (hours)",
  },
};
