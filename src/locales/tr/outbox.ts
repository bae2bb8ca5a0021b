import type * as en from "@/locales/en/outbox";

export const outbox: typeof en.outbox = {
  title: "Bekleyen değişiklikler",
  change: "Değişiklik",
  review: "İncele",
  waiting: "Gönderilecek",
  offline: "Çevrimdışısınız",
  offlineWithChanges_one: "Çevrimdışısınız · {{count}} değişiklik bekliyor",
  offlineWithChanges_other: "Çevrimdışısınız · {{count}} değişiklik bekliyor",
  unsavedChanges_one: "{{count}} değişiklik kaydedilemedi",
  unsavedChanges_other: "{{count}} değişiklik kaydedilemedi",
  unreadableChanges_one: "Gönderilmemiş {{count}} değişiklik kayboldu",
  unreadableChanges_other: "Gönderilmemiş {{count}} değişiklik kayboldu",
  unreadableMessage_one:
    "Bu telefondaki kaydı bozulduğu için okunamıyor. Son görev, arıza bildirimi, vardiya, izin talebi ve mesajlarınızı kontrol edip eksik olanı yeniden girin.",
  unreadableMessage_other:
    "Bu telefondaki kayıtları bozulduğu için okunamıyor. Son görev, arıza bildirimi, vardiya, izin talebi ve mesajlarınızı kontrol edip eksik olanları yeniden girin.",
  unreadableAcknowledge: "Anladım",
  states: {
    pending: "Gönderilecek",
    failed: "Gönderilemedi",
    rejected: "Kaydedilmedi",
    superseded: "Yenisi geçerli",
  },
  supersededReason: "Aynı bilgiyi sizden sonra başkası değiştirdiği için onun kaydı geçerli oldu.",
  discard: "Sil",
  discardTitle: "Bu değişiklik silinsin mi?",
  discardMessage: "Değişiklik bu telefondan silinir ve geri alınamaz.",
  discardConfirm: "Değişikliği sil",
  emptyTitle: "Her şey gönderildi",
  emptyMessage: "Bağlantı yokken yaptığınız değişiklikler, bağlantı gelene kadar burada bekler.",
};
