import type * as en from "@/locales/en/privacy-notice";

export const notice: typeof en.notice = {
  title: "Aydınlatma metni",
  hint: "Verileriniz nasıl kullanılır?",
  confirm: "Okudum",
  controller:
    "Koridor'daki kişisel verileriniz, veri sorumlusu {{facility}} tarafından işlenir. Bu metin 6698 sayılı Kişisel Verilerin Korunması Kanunu'nun (KVKK) 10. maddesi uyarınca sunulur.",
  sections: {
    data: {
      title: "Hangi veriler işlenir?",
      body: "Adınız, unvanınız, fotoğrafınız, iletişim bilgileriniz, rolleriniz, sicil numaranız ve çalışma koşullarınız; görev, vardiya, bakım, izin, devamsızlık ve değerlendirme kayıtlarınız; mesajlarınız, dosyalarınız, bildirimleriniz ve oturumlarınız. Bunları uygulamaya siz, çalışma arkadaşlarınız ve yöneticileriniz girer.",
    },
    purpose: {
      title: "Amaç ve hukuki sebep",
      body: "İşleri dağıtmak ve izlemek, vardiya planlamak, izinleri yönetmek ve iletişimi sağlamak için işlenir. Hukuki sebepler iş sözleşmeniz, kurumun hukuki yükümlülükleri ve meşru menfaati (madde 5); hastalık izninde ise istihdama ilişkin yükümlülükleridir (madde 6).",
    },
    recipients: {
      title: "Kimler görür?",
      body: "Çalışma arkadaşlarınız adınızı, unvanınızı, biriminizi, rollerinizi, fotoğrafınızı ve ortak işlerinizi görür. İletişim, izin ve değerlendirme bilgilerinizi yalnızca siz, birim sorumlunuz ve yöneticiler görür. Bir sohbeti yalnızca üyeleri açabilir. Kurum, kanun gerektirdiğinde verileri yetkili makamlara aktarabilir.",
    },
    storage: {
      title: "Nerede saklanır?",
      body: "Kurumun sunucusunda. Çevrimdışı çalışabilmeniz için bu telefonda şifreli bir kopya tutulur ve çıkış yaptığınızda silinir. Hesabınız silinirse, eski bir personel listesi sizi yeniden eklemesin diye sunucuda e-posta adresinizin ve sicil numaranızın yalnızca anahtarlı özeti saklanır.",
    },
    rights: {
      title: "Haklarınız",
      body: "11. madde uyarınca hangi verilerinizin neden işlendiğini ve kimlere aktarıldığını öğrenebilir, düzeltilmesini veya silinmesini isteyebilir, yalnızca otomatik sistemlerle varılan bir sonuca itiraz edebilir ve kanuna aykırı işlemeden doğan zararın giderilmesini talep edebilirsiniz. Kopya ve silme için Ayarlar'daki Gizlilik bölümünü kullanın; diğerleri için kuruma başvurun. Kurum 30 gün içinde yanıt vermek zorundadır.",
    },
    patients: {
      title: "Hasta verisi girmeyin",
      body: "Koridor bir hasta kayıt sistemi değildir. Görevlere, arıza bildirimlerine ve sohbetlere hasta adı, bilgisi veya fotoğrafı eklemeyin.",
    },
  },
};
