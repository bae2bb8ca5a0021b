import type * as en from "@/locales/en/timesheets";

export const timesheets: typeof en.timesheets = {
  title: "Puantaj",
  format: "Excel · yatay A4",
  allDepartmentsFormat: "Tek dosyada her birime bir sayfa",
  unfinishedMonth: "Ay henüz bitmediği için yayınlanmış ileri tarihli vardiyalar da sayılır.",
  workedOfRequired: "{{worked}} / {{required}} saat",
  guestHours: "{{hours}} saat · başka birimden",
  excess: "+{{hours}} sa fazla",
  shortfall: "−{{hours}} sa",
  fulfilled: "Tamam",
  emptyTitle: "Bu ay bu birimde çalışan yok",
  emptyMessage: "Birimin personeli ve yayınlanmış vardiyalarında çalışanlar burada görünür.",
  auditNotice: "Dışa aktarılan dosya kişisel veri içerir. Her aktarma denetim kaydına işlenir.",
  needsConnection: "Aktarmak için bağlantı gerekir",
  export: "Puantajı dışa aktar",
  hours: {
    title: "Aylık çalışma",
    hint: "Zorunlu, çalışılan ve fazla mesai",
    required: "Zorunlu",
    worked: "Çalışılan",
    excess: "Fazla mesai",
    nightHours: "Gece {{value}} sa",
    weekendHours: "Hafta sonu {{value}} sa",
    holidayHours: "Resmî tatil {{value}} sa",
    leaveDays: "İzinli {{value}} gün",
    absentDays: "Devamsız {{value}} gün",
    rules: {
      civil_servant: "Memur: ayın zorunlu saatini aşan çalışma fazla mesaidir.",
      worker:
        "İşçi: ara dinlenmeleri düşülür. Haftada 45, günde 11 saati aşan çalışma, haftanın bittiği ayda fazla mesai sayılır.",
    },
    firstCountedDate:
      "Zorunlu saat, Koridor’daki kayıtların başladığı {{date}} gününden itibaren sayılır.",
    guest: "Yalnızca kendi birimlerinizdeki vardiyaları görürsünüz.",
    shifts: "Vardiyalar",
    plannedIncluded: "İleri tarihliler dahil",
    noShifts: "Bu ay yayınlanmış vardiya yok",
    notCounted: "Sayılmadı",
    notWorked: "Çalışmadı",
    corrected: "Düzeltildi",
  },
  correction: {
    title: "Çalışılan saati düzelt",
    startAt: "Giriş",
    endAt: "Çıkış",
    unworked: "Bu vardiyada çalışmadı",
  },
};

export const timesheetsErrors: typeof en.timesheetsErrors = {
  shift_not_started: "Bu vardiya henüz başlamadı. Değişikliği planda yapın.",
  worked_hours_outside_shift: "Saatler vardiyayla örtüşmeli.",
  worked_hours_overlap: "Bu saatler kişinin başka bir vardiyasıyla çakışıyor.",
  worked_hours_self_correction: "Saatlerinizi başka bir birim sorumlusu veya yönetici düzeltmeli.",
};
