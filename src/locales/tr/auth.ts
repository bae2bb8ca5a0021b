import type * as en from "@/locales/en/auth";

export const auth: typeof en.auth = {
  switchLanguage: "Switch to English",
  server: {
    title: "Kurumunuza bağlanın",
    message: "Davet e-postanızdaki sunucu adresini girin. Bunu yalnızca bir kez yaparsınız.",
    address: "Sunucu adresi",
    placeholder: "koridor.hastane.example",
    connect: "Bağlan",
    invalid: "koridor.hastane.example gibi bir adres girin. Yalnızca https desteklenir.",
    unreachable: "Bu adrese ulaşılamıyor. Yazımını ve bağlantınızı kontrol edin.",
    notKoridor: "Bu adreste bir Koridor sunucusu yanıt vermiyor. Davetinizle karşılaştırın.",
    current: "Sunucu: {{host}}",
    change: "Değiştir",
  },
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
  noMailHint: "E-posta gelmediyse spam klasörüne bakın. Yeniyseniz yöneticinizden davet isteyin.",
  noMembershipTitle: "Yöneticinizden davet isteyin",
  noMembershipMessage:
    "Bu adres henüz bir kuruma kayıtlı değil. Davet edildikten sonra yeniden giriş yaparak katılabilirsiniz.",
  noMembershipHint: "Yöneticinize bu adresi verin",
  backToSignIn: "Girişe dön",
  createFacilityTitle: "Kurumunuzu oluşturun",
  createFacilityMessage: "Yönetici siz olursunuz.",
  facilityName: "Kurum adı",
  yourName: "Adınız ve soyadınız",
  createFacility: "Kurumu oluştur",
  joinInstead: "Kurumum zaten Koridor kullanıyor",
  lockedTitle: "Koridor kilitlendi",
  lockMessages: {
    idle: "Uygulama 30 dakika kullanılmayınca kilitlenir. Devam etmek için yeniden giriş yapın.",
    manual: "Devam etmek için yeniden giriş yapın veya telefonu çalışma arkadaşınıza devredin.",
    refresh_rejected: "Oturumunuz sona erdi. Devam etmek için yeni bir kodla giriş yapın.",
  },
  lock: {
    open: "Koridor'u kilitle",
    title: "Koridor kilitlensin mi?",
    message:
      "Hiçbir şey silinmez. Başka biri giriş yaparsa gönderilmemiş değişiklikleriniz, siz bu telefonda yeniden giriş yapana kadar bekler.",
    unsent_one:
      "{{count}} değişiklik henüz gönderilmedi. Başka biri giriş yaparsa, siz bu telefonda yeniden giriş yapana kadar bekler.",
    unsent_other:
      "{{count}} değişiklik henüz gönderilmedi. Başka biri giriş yaparsa, siz bu telefonda yeniden giriş yapana kadar bekler.",
    confirm: "Şimdi kilitle",
  },
  link: {
    title: "Bağlantıyla giriş",
    message: "Yalnızca bu adres sizinse devam edin.",
    notMe: "Bu adres benim değil",
    expiredTitle: "Bağlantı artık geçersiz",
    requiredTitle: "Bağlantıyla giriş yapın",
    requiredHint: "Son Koridor e-postasını bu telefonda açıp bağlantıya dokunun",
    tooManyRequests:
      "Bu adres için çok fazla kod istendi. En geç 15 dakika sonra yenisini isteyebilirsiniz.",
    enterCode: "Kodum var",
    someoneIsSignedIn:
      "Başka bir hesap açık. Koridor'u ana sayfadan kilitleyip bağlantıyı yeniden açın.",
  },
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
  code_checks_paused:
    "Çok fazla hatalı kod denendiği için kodla giriş en çok 24 saat durduruldu. E-postadaki bağlantı çalışıyor.",
  link_expired:
    "Giriş bağlantısı 30 dakika geçerlidir ve bir kez kullanılır. Yeni bir e-posta isteyin.",
  code_expired: "Bu kodun süresi dolmuş veya kod kullanılmış. Yeni kod isteyin.",
  code_incorrect: "Kod hatalı. En son gelen e-postaya bakın.",
  invalid_token: "Oturumunuz sona erdi. Yeniden giriş yapın.",
};
