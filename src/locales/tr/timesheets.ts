import type * as en from "@/locales/en/timesheets";

export const timesheets: typeof en.timesheets = {
  title: "Puantaj",
  month: "Ay",
  format: "Excel · yatay A4",
  unfinishedMonth: "Ay henüz bitmediği için yayınlanmış ileri tarihli vardiyalar da sayılır.",
  contentsTitle: "Dosyanın içeriği",
  contents: {
    days: {
      title: "Kişi ve gün bazında saatler",
      description: "Yalnızca yayınlanmış vardiyalardan",
    },
    totals: {
      title: "Gece, hafta sonu ve tatil toplamı",
      description: "Gece: 20:00 – 06:00",
    },
    leave: { title: "İzinler ve devamsızlıklar", description: "Kodla gösterilir, nedeni yazılmaz" },
  },
  auditNotice: "Dosya kişisel veri içerir. Her dışa aktarma denetim kaydına işlenir.",
  needsConnection: "Dışa aktarmak için bağlantı gerekir.",
  export: "Puantajı dışa aktar",
};
