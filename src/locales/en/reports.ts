export const reports = {
  title: "Reports",
  export: "Export as CSV",
  period: "Period",
  presets: {
    last7Days: "Last 7 days",
    thisMonth: "This month",
    lastMonth: "Last month",
    last6Weeks: "Last 6 weeks",
    thisYear: "This year",
    last12Months: "Last 12 months",
  },
  pickDates: "Choose dates",
  startDate: "First day",
  endDate: "Last day",
  endDateHint: "The report includes this day.",
  endBeforeStart: "The last day cannot be before the first day.",
  showReport: "Show report",
  emptyTitle: "Nothing in this period",
  emptyMessage: "It has no tasks, published shifts or maintenance. Try a longer period.",
  rates: { completion: "Completion", onTime: "On time", fill: "Shift fill" },
  fraction: "{{part}} of {{total}}",
  noData: "No data",
  ratios: {
    completion: "{{fraction}} done",
    onTime: "{{fraction}} on time",
    fill: "{{fraction}} places filled",
  },
  emptyRatios: { completion: "No tasks due", onTime: "No tasks done", fill: "No published shifts" },
  chartTitles: {
    completion: "Task completion {{interval}}",
    onTime: "On-time tasks {{interval}}",
    fill: "Shift fill {{interval}}",
  },
  intervals: { day: "by day", week: "by week", month: "by month", quarter: "by quarter" },
  previousPeriod: "Previous period",
  nextPeriod: "Next period",
  groupings: { department: "Department", category: "Category", team: "Team", assignee: "Person" },
  showAll: "Show all {{count}}",
  taskCount_one: "{{count}} task",
  taskCount_other: "{{count}} tasks",
  ticketCount_one: "{{count}} ticket",
  ticketCount_other: "{{count}} tickets",
  durations: { minutes: "{{value}} min", hours: "{{value}} h", days: "{{value}} days" },
  cost: {
    title: "Maintenance cost",
    split: "Labour {{labour}} · Materials {{materials}}",
    empty: "No maintenance in this period.",
  },
  performance: {
    title: "Task performance",
    description: "Completion rate, most tasks first",
    noTeam: "No team",
    empty: "No tasks were due in this period.",
  },
  efficiency: {
    title: "Efficiency",
    description: "Median time: half took less, half took more",
    task: "Finishing a task",
    ticket: "Resolving a ticket",
  },
  fill: {
    title: "Shift fill by department",
    description: "Published shifts, least filled first",
    empty: "No shifts were published for this period.",
  },
  formulasTitle: "How this is calculated",
  formulas: {
    completion: {
      title: "Completion",
      description:
        "Done tasks out of those due in the period. Cancelled and undated tasks are left out.",
    },
    onTime: {
      title: "On time",
      description:
        "Tasks finished by their due time, out of done tasks. An undated task finished in the period counts as on time.",
    },
    fill: {
      title: "Shift fill",
      description: "People assigned out of people needed, in published shifts.",
    },
    cost: {
      title: "Maintenance cost",
      description:
        "Labour plus materials. A ticket counts on the day it was resolved, or until then on the day it was reported.",
    },
    median: {
      title: "Efficiency",
      description:
        "The median time from creating a task or ticket to finishing it, for those finished in the period.",
    },
  },
};

export const reportsErrors = {
  report_range_too_long: "A report can cover at most {{maxYears}} years.",
};
