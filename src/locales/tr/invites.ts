import type * as en from "@/locales/en/invites";

export const invites: typeof en.invites = {
  title: "Davetler",
  statuses: { queued: "Sırada", sent: "Gönderildi", failed: "Başarısız" },
  states: {
    queued: "Davet gönderim sırasında bekliyor.",
    sent: "Davet gönderildi.",
    failed: "Davet gönderilemedi.",
  },
  causes: {
    server_unavailable: "E-posta sunucusu yanıt vermiyor.",
    tls_failed: "E-posta sunucusuyla güvenli bağlantı kurulamadı.",
    authentication_failed: "E-posta sunucusu Koridor'un girişini reddetti.",
    sender_refused: "E-posta sunucusu gönderen adresini reddetti.",
    deferred: "E-posta sunucusu daha sonra denenmesini istedi.",
    unconfirmed: "E-posta sunucusu teslim aldığını doğrulamadı.",
    recipient_refused: "Adres reddedildi. Yazımını kontrol edin.",
    message_refused: "E-posta sunucusu iletiyi reddetti.",
  },
  replyCode: "(kod {{code}})",
  willRetry: "Koridor iki gün boyunca denemeyi sürdürür.",
  added: "{{name}} eklendi.",
  failedCount_one: "{{count}} davet gönderilemedi.",
  failedCount_other: "{{count}} davet gönderilemedi.",
  queuedCount_one: "{{count}} davet gönderilmeyi bekliyor.",
  queuedCount_other: "{{count}} davet gönderilmeyi bekliyor.",
  allSent: "Tüm davetler gönderildi.",
  summaryNote:
    "Henüz giriş yapmamış kişiler. Davetler, e-posta sunucusunun sınırına uyarak sırayla gider.",
  unsent: "Gönderilmeyenler",
  remainder: "Ve {{count}} kişi daha.",
  resendFailed: "Gitmeyenleri tekrar gönder",
  requeued: "Başarısız davetler yeniden sıraya alındı.",
};
