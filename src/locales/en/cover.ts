export const cover = {
  title: "Shift cover",
  requests: "Cover requests",
  seeAll: "See all ({{count}})",
  sendRequest: "Send request",
  confirmRequest: {
    own: {
      title: "Ask for cover?",
      message:
        "Colleagues who could take this shift are notified. Nobody is told why. The shift stays yours until a replacement is approved.",
    },
    other: {
      title: "Find cover for {{name}}?",
      message:
        "Colleagues who could take this shift are notified. Nobody is told why. The schedule changes once a replacement is approved.",
    },
  },
  emptyTitle: "No cover requests",
  emptyMessage: "If you cannot work a shift, open it in My shifts and ask for cover.",
  states: {
    open: "Cover needed",
    accepted: "Cover awaits approval",
    filled: "Handed over",
    cancelled: "Cancelled",
    expired: "Shift has ended",
  },
  steps: { open: "Offers", accepted: "Approval", filled: "Handover" },
  explanations: {
    open: "Colleagues offer, and the manager picks one. Until that is approved, {{name}} still has this shift.",
    accepted:
      "{{replacement}} was picked. Until the schedule is approved, {{name}} still has this shift.",
    filled: "The schedule is approved. {{replacement}} now has this shift.",
    cancelled: "This request was cancelled, or the schedule changed. Nothing was handed over.",
    expired: "The shift ended before it was handed over.",
  },
  originalHolder: "Originally assigned",
  replacement: "Takes over",
  requestedBy: "Requested by {{name}}",
  offers: "Offers",
  offerCount_zero: "No offers yet",
  offerCount_one: "{{count}} offer",
  offerCount_other: "{{count}} offers",
  youCanOffer: "You can take it",
  youOffered: "You offered",
  offerSent: "Your offer is with the manager. You will be notified of the decision.",
  needsConnection: "Offering, withdrawing and cancelling need a connection.",
  offer: "Offer to cover",
  withdraw: "Withdraw my offer",
  ownConflicts: {
    absence: "You are recorded as absent that day.",
    unavailable: "You are unavailable then.",
    restriction: "A work restriction rules this shift out.",
    day_off_request: "You asked for that day off.",
    overlap: "You cannot take this shift: you already work at that time.",
    leave: "You cannot take this shift: you are on leave.",
    rest: "You cannot take this shift: it leaves too little rest between your shifts.",
    weekly_hours: "You cannot take this shift: it would exceed your weekly hours.",
  },
  ranking: "By rest and hours",
  noOffersMessage: "No offers yet. Everyone who could take the shift has been notified.",
  otherCandidates: "Could also take it",
  noCandidates:
    "Nobody in the department can take this shift within the rules. You can still assign someone in the schedule.",
  weekHours: "{{hours}} that week",
  rest: "{{hours}} rest",
  fullRest: "48+ h rest",
  message: "Message {{name}}",
  accept: "Accept offer",
  acceptTitle: "Give this shift to {{name}}?",
  acceptMessage_zero: "The week is submitted again. The shift changes hands once it is approved.",
  acceptMessage_one:
    "The week is submitted again, with {{count}} other unpublished change. The shift changes hands once it is approved.",
  acceptMessage_other:
    "The week is submitted again, with {{count}} other unpublished changes. The shift changes hands once it is approved.",
  acceptConfirm: "Accept and submit",
  openWeek: "Open the schedule",
  cancel: "Cancel request",
  cancelTitle: "Cancel this request?",
  cancelMessage: "The shift stays as it is, and those who offered are notified.",
  cancelConfirm: "Yes, cancel it",
  keep: "Keep the request",
};

export const coverErrors = {
  cover_already_requested: "Cover has already been requested for this shift.",
  cover_not_eligible: "You can no longer take this shift: your schedule has changed.",
  cover_offer_missing: "This offer was withdrawn. Pick another one.",
  cover_request_closed: "This request has already been decided or cancelled.",
  cover_shift_changed:
    "This shift was changed in the draft schedule. Open the schedule to finish the change there.",
  cover_shift_ended: "This shift has already ended.",
};
