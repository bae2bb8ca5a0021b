import type * as en from "@/locales/en/plans";

export const plans: typeof en.plans = {
  title: "Bakım planları",
  all: "Tüm planlar",
  plan: "Bakım planı",
  new: "Yeni plan",
  edit: "Planı düzenle",
  emptyTitle: "Henüz bakım planı yok",
  emptyMessage: "Plan, periyodik bakımın günü geldiğinde kendiliğinden kayıt açar.",
  day_one: "{{date}}, {{count}} iş",
  day_other: "{{date}}, {{count}} iş",
  emptyDay: "Bu tarihte bakım yok",
  nextJobDay: "Sıradaki: {{day}}",
  states: { planned: "Planlandı", open: "Açık kayıt", done: "Yapıldı" },
  descriptionPlaceholder: "Her bakımda neler yapılacak?",
  interval: "Tekrar aralığı (gün)",
  everyInterval_one: "Her gün",
  everyInterval_other: "{{count}} günde bir",
  nextDue: "Sonraki bakım",
  nextDueHint: "Kayıt o gün açılır; günü gelmişse hemen açılır.",
  paused: "Duraklatıldı",
  pausedMessage: "Bu plan, sürdürülene kadar kayıt açmaz.",
  pause: "Duraklat",
  resume: "Sürdür",
  noTickets: "Henüz kayıt yok",
  noTicketsMessage: "Bu planın açtığı kayıtlar burada listelenir.",
};

export const plansErrors: typeof en.plansErrors = {};
