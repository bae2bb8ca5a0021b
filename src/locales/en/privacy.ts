import { audit } from "@/locales/en/privacy-audit";
import { notice } from "@/locales/en/privacy-notice";

export const privacy = {
  audit,
  notice,
  title: "Privacy",
  hint: "Notice, data copy and deletion",
  ownRequests: "Your requests",
  noOwnRequests: "No requests yet",
  noOwnRequestsMessage: "When you make one, an admin answers it within 30 days.",
  kinds: { data: "Data copy", deletion: "Account deletion" },
  statuses: { completed: "Completed", withdrawn: "Withdrawn" },
  deadline: "Due {{date}}",
  daysLeft_zero: "Due today",
  daysLeft_one: "{{count}} day left",
  daysLeft_other: "{{count}} days left",
  daysOverdue_one: "{{count}} day overdue",
  daysOverdue_other: "{{count}} days overdue",
  download: "Download the file",
  downloadHint: "Available until {{date}}.",
  adminDownloadHint:
    "Available until {{date}}. Your copy leaves out their chats, notifications, sign-ins and uploads.",
  create: {
    send: "Send request",
    sent: "Your request went to the admins.",
    waiting: "Your request is waiting for an admin",
    data: {
      action: "Request my data",
      hint: "A file of everything held on you",
      question: "Request a copy of your data?",
      message:
        "An admin releases the file within 30 days. You get a notification, and can then download it here for 30 days.",
    },
    deletion: {
      action: "Delete my account",
      hint: "Erases your name and details",
      question: "Ask to delete your account?",
      message:
        "An admin completes it within 30 days. You are then signed out for good: your contact details and photo are erased, and your name is removed from past records. Until then you can withdraw the request. If you want a copy of your data, download it first.",
    },
  },
  record: {
    data: { action: "Record a data request", question: "Record a data request for {{name}}?" },
    deletion: {
      action: "Record a deletion request",
      question: "Record a deletion request for {{name}}?",
    },
    hint: "For a request made outside the app",
    message:
      "Check who is asking first. The request joins the privacy requests, where you complete it.",
    confirm: "Record request",
  },
  redaction: {
    running: "Removing their details from messages and notes…",
    redacted_zero: "No message or note needed changing.",
    redacted_one: "Their details were removed from {{count}} text.",
    redacted_other: "Their details were removed from {{count, number}} texts.",
    kept_one: "The name stays in {{count}} text, where it may mean someone else.",
    kept_other: "The name stays in {{count, number}} texts, where it may mean someone else.",
  },
  withdraw: {
    action: "Withdraw",
    question: "Withdraw this request?",
    message: "If you ask again later, the 30 days start again.",
    confirm: "Withdraw request",
  },
  queue: {
    title: "Privacy requests",
    segments: { pending: "Waiting", all: "All" },
    emptyTitles: { pending: "No requests waiting", all: "No requests yet" },
    emptyMessage: "Data and deletion requests appear here with their 30-day deadline.",
  },
  complete: {
    data: {
      action: "Release the file",
      question: "Release the data file to {{name}}?",
      message:
        "The file can be downloaded for 30 days. They are notified; for a former employee, download it and hand it over.",
      confirm: "Release",
      done: "The file is ready to download.",
    },
    deletion: {
      action: "Delete the account",
      question: "Delete the account of {{name}}?",
      message:
        "Their name, contact details, photo, sign-in and leave notes are erased. Their phone and e-mail are also removed from everyone’s messages and notes, and so is their full name unless someone else shares it. Their past work stays, without a name. This cannot be undone, so let them download any data file first.",
      confirm: "Delete for good",
      done: "The account is deleted.",
    },
  },
  openWork: {
    summary: "Still assigned to them: {{work}}. Deleting the account does not reassign these.",
    tasks_one: "{{count}} task",
    tasks_other: "{{count}} tasks",
    tickets_one: "{{count}} ticket",
    tickets_other: "{{count}} tickets",
    shifts_one: "{{count}} shift",
    shifts_other: "{{count}} shifts",
  },
};

export const privacyErrors = {
  data_request_pending: "This person also asked for their data. Release that file first.",
  personal_data_unavailable: "This file is no longer available. A new request is needed.",
  privacy_request_closed: "This request has already been completed or withdrawn.",
};
