import type * as en from "@/locales/en/autofill";

export const autofill: typeof en.autofill = {
  title: "Otomatik doldur",
  vacancies_zero: "Eksik atama yok",
  vacancies_one: "{{count}} atama eksik",
  vacancies_other: "{{count}} atama eksik",
  rulesTitle: "Nasıl doldurur?",
  rules: {
    existing: "Yaptığınız atamaları korur, başlamış vardiyalara dokunmaz",
    availability: "Çakışma olmaz; izin, devamsızlık ve kısıtlara uyulur",
    hours: "En az {{hours}} saat dinlenme, 7 günlük saat sınırı içinde",
    wishes: "Önce eksikleri doldurur, sonra sertifikaları ve istekleri karşılar",
    balance: "Son iki ayı da sayarak saat, gece, hafta sonu ve tatilleri dengeler",
    leader: "Her vardiyaya, o gün görevde olacak bir sorumlu seçer",
  },
  allowance: {
    label: "Kişi başı fazla mesai sınırı",
    smallest: "Vardiyaları dolduran en düşük sınır",
    hint: "Aylık zorunlu saatin, işçilerde haftalık 45 saatin üzerindeki çalışma.",
    used_zero: "fazla mesai yok",
    used_one: "kişi başı en çok {{count}} sa fazla mesai",
    used_other: "kişi başı en çok {{count}} sa fazla mesai",
    suggestion: "Sınır {{hours}} olursa daha çok vardiya dolar. Kullanmak için dokunun.",
  },
  excluded: "Hariç tutulanlar",
  excludedNobody: "Herkes dahil",
  excludedHint: "Mevcut vardiyaları kalır, yeni vardiya yazılmaz.",
  propose: "Öneri hazırla",
  needsConnection: "Otomatik doldurma için bağlantı gerekir.",
  waitingForEdits: "Değişiklikleriniz gönderilince otomatik doldurmayı kullanabilirsiniz.",
  solvingTitle: "En uygun plan aranıyor",
  solvingMessage: "En fazla {{seconds}} saniye sürer. Siz onaylamadan hiçbir şey kaydedilmez.",
  noShifts: {
    title: "Doldurulacak vardiya yok",
    message: "Önce vardiyaları oluşturun. Otomatik doldurma, onlara personel atar.",
  },
  notDraft: {
    title: "İleri tarihli taslak vardiya yok",
    message:
      "Otomatik doldurma, taslak ve iade edilen haftaların başlamamış vardiyalarında çalışır.",
  },
  backToSchedule: "Plana dön",
  added_zero: "Yeni atama yok",
  added_one: "{{count}} yeni atama",
  added_other: "{{count}} yeni atama",
  notSaved: "Henüz kaydedilmedi",
  allFilled: "Tüm vardiyalar dolu",
  proposeAgain: "Yeniden hazırla",
  views: { grid: "Öneri", explanations: "Karşılanamayan ({{total}})" },
  deniedDayOff: "İstek: {{name}}",
  alreadyAssigned: "Otomatik doldurmadan önce atanmıştı",
  reasons: {
    overlap: "{{count}} kişi o saatte başka vardiyada",
    leave: "{{count}} kişi izinli veya devamsız",
    restriction: "{{count}} kişinin çalışma kısıtı var",
    rest: "{{count}} kişinin dinlenme süresi yetmiyor",
    seven_day_hours: "{{count}} kişi 7 günlük saat sınırında",
    overtime: "{{count}} kişi fazla mesai sınırında",
    day_off_request: "{{count}} kişi daha o günü boş istedi",
    qualification: "{{count}} kişinin sertifikası yok",
  },
  noHolderFits: "Bu vardiyaya yerleştirilebilecek başka sertifikalı kişi yok",
  noOtherStaff: "Birimde yazılabilecek başka kimse yok",
  apply: "Uygula",
  discard: "Vazgeç",
  applied: "Atamalar taslağa eklendi.",
};

export const autofillErrors: typeof en.autofillErrors = {
  autofill_outdated: "Bu öneri hazırlandıktan sonra vardiyalar veya birinin uygunluğu değişti.",
  autofill_too_large:
    "Otomatik doldurma için fazla büyük: en çok {{maxAssignmentCount}} atama ve {{maxPairCount}} kişi × vardiya olabilir. Hafta hafta doldurun veya bazı kişileri hariç tutun.",
};
