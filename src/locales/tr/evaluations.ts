import type * as en from "@/locales/en/evaluations";

export const evaluations: typeof en.evaluations = {
  title: "Değerlendirmeler",
  evaluate: "Değerlendir",
  new: "Yeni değerlendirme",
  edit: "Değerlendirmeyi düzenle",
  showAll: "Tüm puanlar ve yorumlar",
  saved: "Değerlendirme kaydedildi",
  emptyTitle: "Henüz değerlendirme yok",
  emptyMessage: "Birim sorumluları her çeyrek için bir değerlendirme yapabilir.",
  count_one: "{{count}} değerlendirme",
  count_other: "{{count}} değerlendirme",
  period: "Dönem",
  quarter: "{{quarter}}. çeyrek {{year}}",
  shortQuarter: "{{year}} Ç{{quarter}}",
  evaluatedByYou: "Değerlendirdiniz",
  editExisting: "Bu dönemi zaten değerlendirdiniz. Düzenlemek için dokunun.",
  criteria: {
    quality: "İş kalitesi",
    punctuality: "Mesaiye uyum",
    teamwork: "Ekip çalışması",
    initiative: "İnisiyatif",
  },
  scores: {
    score1: "Yetersiz",
    score2: "Gelişmeli",
    score3: "Beklentiyi karşılıyor",
    score4: "Çok iyi",
    score5: "Üstün",
  },
  scoreRequired: "1 ile 5 arasında bir puan seçin.",
  comment: "Yorum (isteğe bağlı)",
  visibilityHint: "Kaydettiğiniz anda personel puanları ve yorumu okuyabilir.",
  delete: "Değerlendirmeyi sil",
  deleteTitle: "Değerlendirme silinsin mi?",
  deleteMessage: "Puanlar ve yorum geri getirilemez.",
  deleteConfirm: "Evet, sil",
};

export const evaluationsErrors: typeof en.evaluationsErrors = {
  evaluation_exists: "Bu personeli o dönem için zaten değerlendirdiniz.",
  evaluation_in_future: "Bu çeyreği veya daha önceki bir çeyreği seçin.",
  self_evaluation: "Kendinizi değerlendiremezsiniz.",
};
