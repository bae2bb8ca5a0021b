import type * as en from "@/locales/en/cover";

export const cover: typeof en.cover = {
  title: "Vardiya devri",
  requests: "Devir talepleri",
  seeAll: "Tümü ({{count}})",
  sendRequest: "Talebi gönder",
  confirmRequest: {
    own: {
      title: "Yerinize biri aransın mı?",
      message:
        "Vardiyayı alabilecek arkadaşlarınıza bildirim gider; nedeni paylaşılmaz. Devir onaylanana kadar vardiya sizde kalır.",
    },
    other: {
      title: "{{name}} yerine biri aransın mı?",
      message:
        "Vardiyayı alabilecek personele bildirim gider; nedeni paylaşılmaz. Plan, devir onaylanınca değişir.",
    },
  },
  emptyTitle: "Devir talebi yok",
  emptyMessage: "Gelemeyeceğiniz vardiyayı Vardiyalarım'dan açıp devir talep edebilirsiniz.",
  states: {
    open: "Devralan aranıyor",
    accepted: "Devir onay bekliyor",
    filled: "Devredildi",
    cancelled: "İptal edildi",
    expired: "Vardiya sona erdi",
  },
  steps: { open: "Teklif", accepted: "Onay", filled: "Devir" },
  explanations: {
    open: "Birim sorumlusu gelen tekliflerden birini seçer. Devir onaylanana kadar bu vardiyada {{name}} görevlidir.",
    accepted: "{{replacement}} seçildi. Plan onaylanana kadar bu vardiyada {{name}} görevlidir.",
    filled: "Plan onaylandı. Bu vardiyada artık {{replacement}} görevli.",
    cancelled: "Talep iptal edildi veya plan değişti. Devir yapılmadı.",
    expired: "Vardiya, devir tamamlanmadan sona erdi.",
  },
  originalHolder: "Asıl görevli",
  replacement: "Devralan",
  requestedBy: "Talebi {{name}} açtı",
  offers: "Teklifler",
  offerCount_zero: "Teklif yok",
  offerCount_one: "{{count}} teklif",
  offerCount_other: "{{count}} teklif",
  youCanOffer: "Devralabilirsiniz",
  youOffered: "Teklif verdiniz",
  offerSent: "Teklifiniz birim sorumlusuna iletildi. Karar verilince bildirim alacaksınız.",
  needsConnection: "Teklif ve iptal işlemleri için bağlantı gerekir.",
  offer: "Devralmayı teklif et",
  withdraw: "Teklifimi geri çek",
  ownConflicts: {
    absence: "O gün için devamsızlık kaydınız var.",
    unavailable: "O saatte uygun değilsiniz.",
    restriction: "Çalışma kısıtınız bu vardiyaya uymuyor.",
    day_off_request: "O günü boş istediniz.",
    overlap: "O saatlerde vardiyanız olduğu için devralamazsınız.",
    leave: "İzinli olduğunuz için devralamazsınız.",
    rest: "Vardiyalarınız arasında yeterli dinlenme kalmayacağı için devralamazsınız.",
    weekly_hours: "Haftalık çalışma süreniz aşılacağı için devralamazsınız.",
  },
  ranking: "Dinlenme ve saate göre",
  noOffersMessage: "Henüz teklif yok. Vardiyayı alabilecek herkese bildirim gitti.",
  otherCandidates: "Devralabilecek diğer kişiler",
  noCandidates:
    "Birimde bu vardiyayı kurallara uygun alabilecek kimse yok. Yine de plandan birini atayabilirsiniz.",
  weekHours: "o hafta {{hours}}",
  rest: "{{hours}} dinlenme",
  fullRest: "48+ sa dinlenme",
  message: "Mesaj gönder: {{name}}",
  accept: "Teklifi kabul et",
  acceptTitle: "Vardiyayı {{name}} devralsın mı?",
  acceptMessage_zero: "Haftalık plan yeniden onaya gider. Vardiya, plan onaylanınca devredilir.",
  acceptMessage_one:
    "Haftalık plan, yayınlanmamış diğer {{count}} değişiklikle birlikte yeniden onaya gider. Vardiya, plan onaylanınca devredilir.",
  acceptMessage_other:
    "Haftalık plan, yayınlanmamış diğer {{count}} değişiklikle birlikte yeniden onaya gider. Vardiya, plan onaylanınca devredilir.",
  acceptConfirm: "Kabul et ve onaya gönder",
  openWeek: "Haftalık planı aç",
  cancel: "Talebi iptal et",
  cancelTitle: "Talep iptal edilsin mi?",
  cancelMessage: "Vardiya olduğu gibi kalır, teklif verenlere bildirim gider.",
  cancelConfirm: "Evet, iptal et",
  keep: "Talep kalsın",
};

export const coverErrors: typeof en.coverErrors = {
  cover_already_requested: "Bu vardiya için zaten bir devir talebi var.",
  cover_not_eligible: "Planınız değiştiği için bu vardiyayı artık devralamazsınız.",
  cover_offer_missing: "Bu teklif geri çekildi. Başka bir teklif seçin.",
  cover_request_closed: "Bu talep sonuçlanmış veya iptal edilmiş.",
  cover_shift_changed:
    "Bu vardiya taslak planda değiştirilmiş. Haftalık planı açıp değişikliği orada tamamlayın.",
  cover_shift_ended: "Bu vardiya sona erdi.",
};
