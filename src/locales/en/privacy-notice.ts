export const notice = {
  title: "Privacy notice",
  hint: "How your data is used",
  confirm: "I have read this",
  controller:
    "{{facility}} is the controller of your personal data in Koridor. This notice is given under Article 10 of Personal Data Protection Law No. 6698 (KVKK).",
  sections: {
    data: {
      title: "What is held",
      body: "Your name, title, photo, contact details, roles, staff number and employment terms; your tasks, shifts, maintenance records, leave, absences and evaluations; your messages, files, notifications and sign-ins. You, your colleagues and your managers enter these in the app.",
    },
    purpose: {
      title: "Why, and on what basis",
      body: "To assign and follow work, plan shifts, manage leave and let staff communicate. The grounds are your employment contract, the facility's legal obligations and its legitimate interests (Article 5), and for sick leave its obligations as an employer (Article 6).",
    },
    recipients: {
      title: "Who sees it",
      body: "Colleagues see your name, title, department, roles and photo, and the work you share. Only you, your managers and admins see your contact details, leave and evaluations. Only its members can open a chat. The facility may pass data to authorities when the law requires it.",
    },
    storage: {
      title: "Where it is kept",
      body: "On the facility's server. This phone keeps an encrypted copy so that you can work offline, and erases it when you sign out. After a deletion, the server keeps only a keyed digest of your e-mail address and staff number, so that an old staff list does not add you again.",
    },
    rights: {
      title: "Your rights",
      body: "Under Article 11 you can ask what is held, why and who received it, have it corrected or erased, object to a purely automated result and claim compensation for unlawful processing. Ask for a copy or for deletion under Settings, Privacy; for the rest, apply to the facility. It must answer within 30 days.",
    },
    patients: {
      title: "Leave patient data out",
      body: "Koridor is not a patient record. Do not put patients' names, details or photos in tasks, fault reports or chats.",
    },
  },
};
