import type * as en from "@/locales/en/vacancies";

export const vacancies: typeof en.vacancies = {
  lastMember: "{{name}} ekibinin tek üyesi. Ekipte kimse kalmayacak.",
  onlyManager:
    "{{name}} biriminin tek sorumlusu. Sorumlusu olmayan birimin onayları yöneticilere gelir.",
  emptyTeam: "Bu ekibin görevlerini üstlenecek kimse kalmayacak.",
  teamTask: "Ekip görevi",
  remainder: "Ve {{count}} iş daha.",
  remainingTasks: "Eski birimindeki açık görevler",
  tickets_one: "Üzerinde {{count}} açık iş emri var.",
  tickets_other: "Üzerinde {{count}} açık iş emri var.",
  criticalTickets: "{{count}} tanesi kritik.",
  reassignFirst: "Devretmediğiniz iş emirleri teknisyensiz kalır.",
  releaseTitle: "İş emirleri teknisyensiz kalsın mı?",
  releaseMessage: "Diğer teknisyenlere bildirim gider.",
  releaseConfirm: "Rolü kaldır",
};
