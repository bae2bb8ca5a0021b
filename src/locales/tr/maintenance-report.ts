import type * as en from "@/locales/en/maintenance-report";

export const maintenanceReport: typeof en.maintenanceReport = {
  title: "Bakım raporu",
  description: "Hedef süreler, cihaz maliyetleri, denetim dosyası",
  monthCost: "Bu ay tüm birimlerin bakım maliyeti",
  onTime: "Hedef süreye uyum",
  onTimeDescription: "Bir iş, yapıldığında veya süresi dolduğunda hesaba katılır.",
  measures: {
    response: "Zamanında müdahale",
    repair: "Zamanında onarım",
    planned: "Zamanında planlı bakım",
  },
  fraction: "{{count}} / {{total}}",
  noTickets: "Bu dönemde iş emri yok",
  costliest: "En maliyetli cihazlar",
  costliestDescription: "Bu dönemdeki işçilik ve malzeme",
  workbook: "Denetim dosyası",
  fileName: "cihaz-denetim",
  targets: {
    title: "Hedef süreler",
    hint: "Süreler bildirimden itibaren kesintisiz işler. Değişiklik yeni arızalara uygulanır.",
    responseMinutes: "Müdahale (dk)",
    repairHours: "Onarım (saat)",
  },
};
