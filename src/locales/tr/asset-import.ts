import type * as en from "@/locales/en/asset-import";
import { staffImport } from "@/locales/tr/staff-import";

const sharedCauses = staffImport.causes;

export const assetImport: typeof en.assetImport = {
  title: "Cihazları içe aktar",
  export: "Excel'e aktar",
  fileName: "koridor-cihazlar.xlsx",
  guideTitle: "Tüm cihazları tek tablodan ekleyin",
  rules:
    "Yeni cihaz için demirbaş no, ad ve birim gerekir. Cihazlar demirbaş numarasıyla eşleştirilir; boş hücre kayıtlı değeri değiştirmez. Bir .xlsx veya .csv dosyasında en fazla 10.000 satır olabilir.",
  noChangesMessage: "Bu dosyadaki tüm cihazlar zaten güncel.",
  confirm_one: "{{count}} cihazı aktar",
  confirm_other: "{{count}} cihazı aktar",
  unlisted_one: "Sayılara dahil olan {{count}} satır aşağıda listelenmiyor.",
  unlisted_other: "Sayılara dahil olan {{count}} satır aşağıda listelenmiyor.",
  columns: {
    asset_number: "Demirbaş no",
    name: "Cihaz adı",
    category: "Kategori",
    department: "Birim",
    location: "Bulunduğu yer",
    brand: "Marka",
    model: "Model",
    serial_number: "Seri no",
    supplier: "Tedarikçi",
    warranty_end_date: "Garanti bitişi",
    status: "Durum",
  },
  causes: {
    ambiguous_date: sharedCauses.ambiguous_date,
    extra_cells: sharedCauses.extra_cells,
    formula_error: sharedCauses.formula_error,
    invalid_date: sharedCauses.invalid_date,
    missing_value: sharedCauses.missing_value,
    too_long: sharedCauses.too_long,
    unreadable_characters: sharedCauses.unreadable_characters,
    number_truncated: sharedCauses.phone_truncated,
    department_not_editable: "“{{value}}” arşivlenmiş ya da sizin sorumluluğunuzda değil.",
    duplicate_number: "Aynı numara {{otherRowNumber}}. satırda da var.",
    leading_zeros_lost:
      "{{value}}, baştaki sıfırları silinmiş {{savedValue}} gibi görünüyor. Sütunu metin olarak biçimlendirin.",
    number_taken: "Bu numara başka bir birimin cihazına ait.",
    unknown_category:
      "“{{value}}” bir kategori değil. Tıbbi cihaz gibi bir kategori yazın ya da sütunu aktarmayın.",
    unknown_department:
      "“{{value}}” adında bir birim yok. Adı düzeltin ya da yöneticiden eklemesini isteyin.",
    unknown_status: "“{{value}}” bir durum değil. Kullanımda, Kullanım dışı veya Hurda yazın.",
  },
};
