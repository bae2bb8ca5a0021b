import type * as en from "@/locales/en/auth";

export const auth: typeof en.auth = {
  switchLanguage: "Switch to English",
  welcomeTitle: "Hoş geldiniz",
  welcomeMessage: "İş e-postanızı yazın, size bir giriş kodu gönderelim.",
  email: "E-posta",
  emailPlaceholder: "ad@hastane.org",
  sendCode: "Kod gönder",
  codeTitle: "E-postanıza bakın",
  codeMessage: "Altı haneli kodu şu adrese gönderdik:",
  code: "Altı haneli kod",
  codeIncomplete: "Altı hanenin tamamını yazın.",
  signIn: "Giriş yap",
  useAnotherEmail: "Başka e-posta kullan",
  resendIn: "0:{{seconds}} sonra yeniden gönderebilirsiniz",
  resend: "Yeniden gönder",
  noMembershipTitle: "Yöneticinizden davet isteyin",
  noMembershipMessage:
    "Bu adres henüz bir kuruma kayıtlı değil. Davet edildikten sonra yeniden giriş yaparak katılabilirsiniz.",
  noMembershipHint: "Yöneticinize bu adresi verin",
  backToSignIn: "Girişe dön",
  createFacilityTitle: "Kurumunuzu oluşturun",
  createFacilityMessage: "Yönetici siz olursunuz ve çalışanları davet edersiniz.",
  facilityName: "Kurum adı",
  yourName: "Adınız ve soyadınız",
  createFacility: "Kurumu oluştur",
  joinInstead: "Kurumum zaten Koridor kullanıyor",
  lockedTitle: "Koridor kilitlendi",
  idleLockMessage:
    "Uygulama 30 dakika kullanılmayınca kilitlenir. Devam etmek için yeniden giriş yapın.",
  expiredLockMessage: "Oturumunuz sona erdi. Devam etmek için yeni bir kodla giriş yapın.",
  lockKeepsData: "Gönderilmemiş değişiklikleriniz saklanıyor",
  unlock: "Kilidi aç",
  unlockPrompt: "Koridor'un kilidini açın",
  emailMeCode: "E-postama kod gönder",
  device: {
    title: "Bu telefon kimin?",
    message:
      "Koridor 30 dakika kullanılmayınca kilitlenir. Yanıtınız kilidin nasıl açılacağını belirler.",
    personal: "Kişisel",
    personalDescription: "Çekmeyen yerde bile yüz, parmak izi veya ekran şifresiyle açılır.",
    shared: "Ortak",
    sharedDescription: "Başkaları da kullanıyor. Kilit her zaman e-posta koduyla açılır.",
  },
};

export const authErrors: typeof en.authErrors = {
  account_deactivated: "Hesabınız devre dışı bırakıldı. Bir yanlışlık varsa yöneticinize başvurun.",
  code_attempts_exceeded: "Çok fazla hatalı deneme yapıldı. Yeni kod isteyin.",
  code_expired: "Bu kodun süresi dolmuş veya kod kullanılmış. Yeni kod isteyin.",
  code_incorrect: "Kod hatalı. En son gelen e-postaya bakın.",
  invalid_token: "Oturumunuz sona erdi. Yeniden giriş yapın.",
};
