import type * as en from "@/locales/en/employment";

export const employment: typeof en.employment = {
  rules: "İstihdam ve izin",
  rulesSaved: "Kurallar kaydedildi.",
  rulesHint: "Varsayılan tür ve izin devri",
  setupTitle: "Kuralları seçin",
  setupMessage: "Sonradan değiştirilebilir.",
  type: "İstihdam türü",
  types: { civil_servant: "Memur", worker: "İşçi" },
  typeDescriptions: {
    civil_servant: "657 sayılı Kanun: haftada 40 saat, en az 20 gün izin",
    worker: "4857 sayılı Kanun: haftada 45 saat, en az 14 gün izin",
  },
  defaultType: "Varsayılan istihdam türü",
  defaultTypeHint:
    "Profilinde başka tür seçilmemiş herkesin saatini ve iznini bu ayın başından itibaren belirler.",
  facilityDefault: "Kurumun varsayılanı ({{type}})",
  staffNumber: "Sicil no",
  numberValue: "Sicil {{staffNumber}}",
  startDate: "İşe başlama tarihi",
  startDateHint: "Zorunlu çalışma saati bu günden başlar.",
  startValue: "Başlama {{date}}",
  history: "Çalışma geçmişi",
  historyHint: "Her puantajda, o tarihte geçerli olan birim ve koşullar kullanılır.",
  since: "{{date}} tarihinden beri",
  carryOver: {
    title: "Yıllık izin devri",
    civilServant: "Memurların kullanılmayan izni",
    worker: "İşçilerin kullanılmayan izni",
    openingHint:
      "Koridor’daki ilk yılın izni, açılış bakiyesi onaylanınca devreder. Bakiyeyi izin dökümünde onaylayın veya içe aktarın.",
  },
  fromYear: { civilServant: "Memurlar için ilk devir", worker: "İşçiler için ilk devir" },
  yearOption: "{{previousYear}} yılından {{year}} yılına",
  policies: {
    none: "Yıl sonunda düşer",
    one_year: "Bir yıl devreder",
    no_expiry: "Süresiz devreder",
  },
  policyDescriptions: {
    none: "Her yıl kendi izin hakkıyla başlar",
    one_year: "Memurlarda olağan uygulama",
    no_expiry: "İşçilerde olağan uygulama",
  },
};

export const employmentErrors: typeof en.employmentErrors = {
  carry_over_year_out_of_range: "Devir kuralı bu yıl veya gelecek yıl başlayabilir.",
  effective_date_out_of_range: "Geçen ayın başından bugüne kadar bir gün seçin.",
  staff_number_taken: "Bu sicil numarası başka birine ait.",
};
