import type * as en from "@/locales/en/history";

export const history: typeof en.history = {
  emptyValue: "Yok",
  previousValue: "Önceki: {{value}}",
  superseded: "Daha yeni bir düzenleme önce ulaştığı için uygulanmadı.",
  changedMeanwhile: "Siz düzenlerken başkası değişiklik yaptı: {{fields}}.",
  conflictTitle: "Diğer değişikliğin üzerine yazılsın mı?",
  conflictMessage:
    "Siz düzenlerken başkası aynı alanı değiştirdi. Kaydederseniz kendisine haber verilir, yazdığı da geçmişte kalır. Şu anki hâli:",
  conflictConfirm: "Benimkini kaydet",
};
