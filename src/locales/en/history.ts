export const history = {
  emptyValue: "None",
  previousValue: "Before: {{value}}",
  superseded: "Not applied, because a later edit arrived first.",
  changedMeanwhile: "Someone changed this while you were editing: {{fields}}.",
  conflictTitle: "Replace the other change?",
  conflictMessage:
    "Someone changed the same detail while you were editing. If you save, they are told and their version stays in the history. It now reads:",
  conflictConfirm: "Save mine",
};
