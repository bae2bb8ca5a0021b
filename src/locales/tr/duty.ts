import type * as en from "@/locales/en/duty";

export const duty: typeof en.duty = {
  title: "Şu an görevde",
  search: "Birim veya sorumlu",
  totals: { onDuty: "Görevde", shortUnits: "Eksikli birim", openSlots: "Eksik kişi" },
  staffing: "{{presentCount}} / {{headcount}}",
  until: "Bitiş {{time}}",
  noShiftNow: "Şu an vardiya yok",
  leader: "Vardiya sorumlusu",
  noLeader: "Görevde sorumlu yok",
  shortLater: "{{count}} kişi eksik · {{times}}",
  shortToday_one: "Bugün {{count}} birimde eksik var",
  shortToday_other: "Bugün {{count}} birimde eksik var",
  asOf: "Son güncelleme: {{time}}. Sonraki değişimler ve raporlar görünmez.",
  emptyTitle: "Bugün başka vardiya yok",
  emptyMessage: "Vardiya planı yayınlanan birimler burada görünür.",
  phone: {
    edit: "Numarayı düzenle: {{name}}",
    label: "Birim telefonu",
    hint: "Kişisel numara değil, banko veya servis telefonu. Kaldırmak için boş bırakın.",
    invalid: "Yalnızca rakam girin; örneğin 0312 555 01 00.",
  },
  sharing: {
    title: "Nöbet listesini paylaş",
    hint: "Tüm personel, birimlerin o anki sorumlusunu ve kendi biriminin yayınlanan ayını görür. İzinler gösterilmez.",
  },
  roster: {
    title: "Nöbet listesi",
    emptyTitle: "Yayınlanmış plan yok",
    emptyMessage: "Bu ayın vardiyaları onaylanınca burada görünür.",
    search: "Ad",
  },
};
