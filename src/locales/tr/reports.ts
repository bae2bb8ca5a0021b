import type * as en from "@/locales/en/reports";

export const reports: typeof en.reports = {
  title: "Raporlar",
  export: "CSV olarak dışa aktar",
  period: "Dönem",
  presets: {
    last7Days: "Son 7 gün",
    thisMonth: "Bu ay",
    lastMonth: "Geçen ay",
    last6Weeks: "Son 6 hafta",
    thisYear: "Bu yıl",
    last12Months: "Son 12 ay",
  },
  pickDates: "Tarih seçin",
  startDate: "İlk gün",
  endDate: "Son gün",
  endDateHint: "Son gün de rapora dahildir.",
  endBeforeStart: "Son gün ilk günden önce olamaz.",
  showReport: "Raporu göster",
  emptyTitle: "Bu dönemde kayıt yok",
  emptyMessage: "Görev, yayınlanmış vardiya veya iş emri bulunmuyor. Daha uzun bir dönem seçin.",
  rates: { completion: "Tamamlama", onTime: "Zamanında", fill: "Doluluk" },
  fraction: "{{part}} / {{total}}",
  noData: "Veri yok",
  ratios: {
    completion: "{{fraction}} tamamlandı",
    onTime: "{{fraction}} zamanında",
    fill: "{{fraction}} kişi atandı",
  },
  emptyRatios: {
    completion: "Bitmesi gereken görev yok",
    onTime: "Tamamlanan görev yok",
    fill: "Yayınlanmış vardiya yok",
  },
  chartTitles: {
    completion: "{{interval}} görev tamamlama",
    onTime: "{{interval}} zamanında tamamlama",
    fill: "{{interval}} vardiya doluluğu",
  },
  intervals: { day: "Günlük", week: "Haftalık", month: "Aylık", quarter: "Üç aylık" },
  previousPeriod: "Önceki dönem",
  nextPeriod: "Sonraki dönem",
  groupings: { department: "Birim", category: "Kategori", team: "Ekip", assignee: "Kişi" },
  showAll: "Tümünü göster ({{count}})",
  taskCount_one: "{{count}} görev",
  taskCount_other: "{{count}} görev",
  ticketCount_one: "{{count}} iş emri",
  ticketCount_other: "{{count}} iş emri",
  durations: { minutes: "{{value}} dk", hours: "{{value}} sa", days: "{{value}} gün" },
  cost: {
    title: "Bakım maliyeti",
    split: "İşçilik {{labour}} · Malzeme {{materials}}",
    empty: "Bu dönemde iş emri yok.",
  },
  performance: {
    title: "Görev performansı",
    description: "Tamamlama oranı, görev sayısına göre sıralı",
    noTeam: "Ekip seçilmemiş",
    empty: "Bu dönemde bitmesi gereken görev yok.",
  },
  efficiency: {
    title: "Verimlilik",
    description: "Ortanca süre: işlerin yarısı daha kısa sürdü",
    task: "Görev tamamlama",
    ticket: "Arıza çözme",
  },
  fill: {
    title: "Birimlere göre vardiya doluluğu",
    description: "Yayınlanmış vardiyalar, en düşük doluluk başta",
    empty: "Bu dönem için yayınlanmış vardiya yok.",
  },
  formulasTitle: "Nasıl hesaplanır?",
  formulas: {
    completion: {
      title: "Tamamlama",
      description:
        "Dönem içinde bitmesi gereken görevlerden tamamlananların oranı. İptal edilen ve tarihsiz görevler sayılmaz.",
    },
    onTime: {
      title: "Zamanında",
      description:
        "Tamamlanan görevlerden süresi içinde bitenlerin oranı. Dönem içinde biten tarihsiz görev zamanında sayılır.",
    },
    fill: {
      title: "Vardiya doluluğu",
      description: "Yayınlanmış vardiyalarda atanan kişi sayısının gereken kişi sayısına oranı.",
    },
    cost: {
      title: "Bakım maliyeti",
      description:
        "İşçilik ile malzemenin toplamı. İş emri çözüldüğü güne, henüz çözülmediyse bildirildiği güne yazılır.",
    },
    median: {
      title: "Verimlilik",
      description:
        "Dönem içinde biten görev ve arızaların açılışından bitişine kadar geçen ortanca süre.",
    },
  },
};

export const reportsErrors: typeof en.reportsErrors = {
  report_range_too_long: "Bir rapor en fazla {{maxYears}} yılı kapsayabilir.",
};
