import type * as en from "@/locales/en/privacy";
import { audit } from "@/locales/tr/privacy-audit";
import { notice } from "@/locales/tr/privacy-notice";

export const privacy: typeof en.privacy = {
  audit,
  notice,
  title: "Gizlilik",
  hint: "Aydınlatma metni ve başvurular",
  ownRequests: "Başvurularınız",
  noOwnRequests: "Henüz başvurunuz yok",
  noOwnRequestsMessage: "Başvurduğunuzda bir yönetici 30 gün içinde yanıtlar.",
  kinds: { data: "Veri kopyası", deletion: "Hesap silme" },
  statuses: { completed: "Sonuçlandı", withdrawn: "Geri çekildi" },
  deadline: "Son gün {{date}}",
  daysLeft_zero: "Bugün son gün",
  daysLeft_one: "{{count}} gün kaldı",
  daysLeft_other: "{{count}} gün kaldı",
  daysOverdue_one: "{{count}} gün gecikti",
  daysOverdue_other: "{{count}} gün gecikti",
  download: "Dosyayı indir",
  downloadHint: "{{date}} tarihine kadar indirilebilir.",
  adminDownloadHint:
    "{{date}} tarihine kadar indirilebilir. Sizin kopyanızda kişinin sohbetleri, bildirimleri, oturumları ve dosyaları yer almaz.",
  create: {
    send: "Başvuruyu gönder",
    sent: "Başvurunuz yöneticilere iletildi.",
    waiting: "Başvurunuz yöneticide bekliyor",
    data: {
      action: "Verilerimi iste",
      hint: "Tüm kayıtlarınız tek dosyada",
      question: "Verilerinizin kopyası istensin mi?",
      message:
        "Bir yönetici dosyayı 30 gün içinde erişiminize açar. Size bildirim gelir ve dosyayı 30 gün boyunca buradan indirebilirsiniz.",
    },
    deletion: {
      action: "Hesabımı sil",
      hint: "Adınız ve bilgileriniz silinir",
      question: "Hesabınızın silinmesi istensin mi?",
      message:
        "Bir yönetici başvuruyu 30 gün içinde sonuçlandırır. Ardından oturumunuz kalıcı olarak kapanır; iletişim bilgileriniz ve fotoğrafınız silinir, adınız geçmiş kayıtlardan kaldırılır. O zamana kadar başvuruyu geri çekebilirsiniz. Verilerinizin kopyasını istiyorsanız önce onu indirin.",
    },
  },
  record: {
    data: {
      action: "Veri başvurusu kaydet",
      question: "{{name}} için veri başvurusu kaydedilsin mi?",
    },
    deletion: {
      action: "Silme başvurusu kaydet",
      question: "{{name}} için silme başvurusu kaydedilsin mi?",
    },
    hint: "Uygulama dışından gelen başvuru için",
    message:
      "Önce başvuranın kimliğini doğrulayın. Başvuruyu KVKK başvuruları listesinden sonuçlandırırsınız.",
    confirm: "Başvuruyu kaydet",
  },
  redaction: {
    running: "Bilgileri mesajlardan ve notlardan kaldırılıyor…",
    redacted_zero: "Değiştirilecek mesaj veya not bulunmadı.",
    redacted_one: "Bilgileri {{count}} metinden kaldırıldı.",
    redacted_other: "Bilgileri {{count, number}} metinden kaldırıldı.",
    kept_one: "Adı başkasını da anlatabileceği için {{count}} metinde kaldı.",
    kept_other: "Adı başkasını da anlatabileceği için {{count, number}} metinde kaldı.",
  },
  withdraw: {
    action: "Geri çek",
    question: "Başvuru geri çekilsin mi?",
    message: "Yeniden başvurursanız 30 günlük süre baştan başlar.",
    confirm: "Başvuruyu geri çek",
  },
  queue: {
    title: "KVKK başvuruları",
    segments: { pending: "Bekleyen", all: "Tümü" },
    emptyTitles: { pending: "Bekleyen başvuru yok", all: "Henüz başvuru yok" },
    emptyMessage: "Veri kopyası ve silme başvuruları, 30 günlük süreleriyle burada görünür.",
  },
  complete: {
    data: {
      action: "Dosyayı erişime aç",
      question: "{{name}} için veri dosyası açılsın mı?",
      message:
        "Dosya 30 gün boyunca indirilebilir. Kişiye bildirim gider; ayrılmış personelin dosyasını siz indirip iletirsiniz.",
      confirm: "Erişime aç",
      done: "Dosya indirilmeye hazır.",
    },
    deletion: {
      action: "Hesabı sil",
      question: "{{name}} adlı kişinin hesabı silinsin mi?",
      message:
        "Adı, iletişim bilgileri, fotoğrafı, giriş bilgileri ve izin notları silinir. Telefonu ve e-postası, başkasıyla aynı değilse tam adı da, herkesin mesajlarından ve notlarından kaldırılır. Geçmiş işleri isimsiz olarak kalır. Bu işlem geri alınamaz; veri dosyası varsa önce indirmesini bekleyin.",
      confirm: "Kalıcı olarak sil",
      done: "Hesap silindi.",
    },
  },
  openWork: {
    summary: "Üzerindeki işler: {{work}}. Hesap silinince bunlar başkasına devredilmez.",
    tasks_one: "{{count}} görev",
    tasks_other: "{{count}} görev",
    tickets_one: "{{count}} iş emri",
    tickets_other: "{{count}} iş emri",
    shifts_one: "{{count}} vardiya",
    shifts_other: "{{count}} vardiya",
  },
};

export const privacyErrors: typeof en.privacyErrors = {
  data_request_pending: "Bu kişi verilerinin kopyasını da istedi. Önce o dosyayı erişime açın.",
  personal_data_unavailable: "Bu dosya artık indirilemiyor. Yeni bir başvuru gerekir.",
  privacy_request_closed: "Bu başvuru zaten sonuçlanmış veya geri çekilmiş.",
};
