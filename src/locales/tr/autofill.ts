import type * as en from "@/locales/en/autofill";

export const autofill: typeof en.autofill = {
  title: "Otomatik doldur",
  vacancies_zero: "Eksik atama yok",
  vacancies_one: "{{count}} atama eksik",
  vacancies_other: "{{count}} atama eksik",
  rulesTitle: "Nasıl doldurur?",
  rules: {
    existing: "Yaptığınız atamaları korur",
    availability: "Çakışma oluşturmaz, izinli personeli yazmaz",
    hours: "En az {{hours}} saat dinlenme bırakır, haftalık süreyi aşmaz",
    leader: "Her vardiyaya bir sorumlu atar, deneyimlilere öncelik verir",
    balance: "Saatleri, geceleri ve hafta sonlarını dengeli dağıtır",
  },
  excluded: "Hariç tutulanlar",
  excludedNobody: "Herkes dahil",
  excludedHint: "Mevcut vardiyaları kalır, yeni vardiya yazılmaz.",
  propose: "Öneri hazırla",
  needsConnection: "Otomatik doldurma için bağlantı gerekir.",
  waitingForEdits: "Bu haftadaki değişiklikleriniz gönderilince öneri hazırlayabilirsiniz.",
  solvingTitle: "En uygun plan aranıyor",
  solvingMessage: "En fazla {{seconds}} saniye sürer. Siz onaylamadan hiçbir şey kaydedilmez.",
  noShifts: {
    title: "Doldurulacak vardiya yok",
    message: "Önce bu haftanın vardiyalarını ekleyin, ardından personeli otomatik atayın.",
  },
  notDraft: {
    title: "Bu hafta taslak değil",
    message: "Yalnızca taslak ve iade edilmiş haftalar otomatik doldurulur.",
  },
  backToWeek: "Plana dön",
  added_zero: "Yeni atama yok",
  added_one: "{{count}} yeni atama",
  added_other: "{{count}} yeni atama",
  notSaved: "Henüz kaydedilmedi",
  allFilled: "Tüm vardiyalar dolu",
  proposeAgain: "Yeniden hazırla",
  views: { shifts: "Vardiyalar", people: "Kişiler", unfilled: "Eksik ({{shortageCount}})" },
  changes: "Değişiklikler",
  promotion: "Sorumlu olur",
  addedShifts_one: "+{{count}} vardiya",
  addedShifts_other: "+{{count}} vardiya",
  alreadyAssigned: "Önceden atanan: {{names}}",
  unfilled_one: "{{count}} kişi eksik kalıyor",
  unfilled_other: "{{count}} kişi eksik kalıyor",
  reasons: {
    overlap: "{{count}} kişi o saatte başka vardiyada",
    leave: "{{count}} kişi izinli",
    rest: "{{count}} kişinin dinlenme süresi yetmiyor",
    weekly_hours: "{{count}} kişi haftalık süresini aşıyor",
  },
  noOtherStaff: "Birimde yazılabilecek başka kimse yok",
  apply: "Uygula",
  discard: "Vazgeç",
  applied: "Atamalar taslağa eklendi.",
};

export const autofillErrors: typeof en.autofillErrors = {
  autofill_outdated: "Bu öneri hazırlandıktan sonra plan veya birinin uygunluğu değişti.",
  autofill_too_large:
    "Bu hafta otomatik doldurmak için çok büyük: eksik atama en fazla {{maxAssignmentCount}}, kişi × vardiya en fazla {{maxPairCount}} olabilir. Bazı kişileri hariç tutun veya bir kısmını elle atayın.",
};
