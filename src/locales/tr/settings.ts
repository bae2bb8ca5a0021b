import type * as en from "@/locales/en/settings";

export const settings: typeof en.settings = {
  title: "Ayarlar",
  preferences: "Tercihler",
  administration: "Yönetim",
  data: "Verileriniz",
  language: "Dil",
  theme: "Tema",
  deviceType: "Bu telefon",
  personalAfterCode:
    "Kaydedildi. Kimliğinizi doğrulamak için bir sonraki kilitte yine e-posta kodu istenecek.",
  themes: { system: "Sistem", light: "Açık", dark: "Koyu" },
  signOut: "Çıkış yap",
  signOutTitle: "Çıkış yapılsın mı?",
  signOutMessage: "Koridor verileriniz bu telefondan silinir, sunucuda kalır.",
  signOutUnsent_one:
    "{{count}} değişiklik henüz gönderilmedi. Çıkış yaparsanız kalıcı olarak silinir.",
  signOutUnsent_other:
    "{{count}} değişiklik henüz gönderilmedi. Çıkış yaparsanız kalıcı olarak silinir.",
  signOutAndDiscard: "Sil ve çıkış yap",
};
