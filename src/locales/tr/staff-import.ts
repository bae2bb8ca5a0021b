import type * as en from "@/locales/en/staff-import";

export const staffImport: typeof en.staffImport = {
  title: "Personel aktar",
  guideTitle: "Herkesi tek bir tablodan ekleyin",
  guideMessage:
    "Kendi listenizi veya şablonu kullanın. Kaydetmeden önce her değişikliği görürsünüz.",
  getTemplate: "Şablonu indir",
  templateFileName: "koridor-personel-sablonu.xlsx",
  rulesTitle: "Nasıl çalışır?",
  rules: {
    columns:
      "Ad soyad ve e-posta zorunludur. Başlıklar Türkçe veya İngilizce olabilir; sıraları fark etmez.",
    matching: "Kişiler e-postayla eşleştirilir. Boş hücre kayıtlı bilgiyi değiştirmez.",
    roles:
      "Roller yalnızca eklenir; yönetici rolü verilmez. Birim sorumlusu kendi birimine atanır.",
    invites: "Dosyayı kaç kez aktarırsanız aktarın, her yeni kişiye tek davet gider.",
    limits: "Bir .xlsx veya .csv dosyasında en fazla 10.000 satır olabilir.",
  },
  needsConnection: "Aktarım için bağlantı gerekir.",
  chooseFile: "Dosya seç",
  chooseAnotherFile: "Başka dosya seç",
  uploading: "Dosya yükleniyor…",
  reading: "{{name}} okunuyor…",
  fileRejected: "{{name}} aktarılamıyor",
  uploadExpired: "Yüklenen dosya sunucuda 24 saat saklanır. Dosyayı yeniden seçin.",
  outcomes: { created: "Yeni", updated: "Değişen", refused: "Hatalı", unchanged: "Aynı" },
  createDepartments_one: "Bu birimi oluştur",
  createDepartments_other: "Bu birimleri oluştur",
  ignoredHeaders: "Aktarılmayan sütunlar: {{headers}}",
  row: "Satır {{rowNumber}}",
  emptyValue: "(boş)",
  noName: "Adı yok",
  leaveDays_one: "{{count}} gün izin",
  leaveDays_other: "{{count}} gün izin",
  weeklyHours: "haftada {{hours}} saat",
  noChanges: "Aktarılacak değişiklik yok",
  noChangesMessage: "Bu dosyadaki herkesin bilgileri zaten güncel.",
  importPeople_one: "{{count}} kişiyi aktar",
  importPeople_other: "{{count}} kişiyi aktar",
  confirmTitle: "Aktarım başlatılsın mı?",
  effects: {
    created_one: "{{count}} kişi eklenecek ve e-postayla davet edilecek.",
    created_other: "{{count}} kişi eklenecek ve e-postayla davet edilecek.",
    updated_one: "{{count}} profil güncellenecek.",
    updated_other: "{{count}} profil güncellenecek.",
    refused_one: "{{count}} hatalı satır atlanacak.",
    refused_other: "{{count}} hatalı satır atlanacak.",
  },
  inviteLanguage: "Davetlerin dili",
  languages: { tr: "Türkçe", en: "İngilizce" },
  confirm: "Aktarımı başlat",
  done: "Aktarım tamamlandı",
  invitesSending: "Davetler gönderiliyor. Ulaşmayan daveti kişinin profilinden yeniden gönderin.",
  departmentsCreated_one: "{{count}} birim oluşturuldu.",
  departmentsCreated_other: "{{count}} birim oluşturuldu.",
  correctRows: "Hatalı satırları düzeltip dosyayı yeniden aktarın.",
  showStaff: "Personeli göster",
  columns: {
    full_name: "Ad soyad",
    first_name: "Ad",
    last_name: "Soyad",
    email: "E-posta",
    title: "Unvan",
    department: "Birim",
    phone: "Telefon",
    roles: "Rol",
    annual_leave_days: "Yıllık izin",
    weekly_hours: "Haftalık saat",
  },
  causes: {
    admin_role_not_allowed:
      "Yönetici rolü yalnızca profilden verilir. Birim yönetenler için “Birim sorumlusu” yazın.",
    department_archived: "“{{value}}” arşivde. Başka birim yazın veya önce birimi geri getirin.",
    duplicate_email: "Aynı adres {{otherRowNumber}}. satırda da var.",
    email_taken: "Bu adres başka bir kurumda kullanılıyor.",
    extra_cells: "Bu satırda başlıktan fazla hücre var. Ayırıcıları ve tırnakları kontrol edin.",
    formula_error: "Hücrede {{value}} formül hatası var.",
    invalid_email: "“{{value}}” geçerli bir adres değil.",
    invalid_number: "“{{value}}”, {{min}} ile {{max}} arasında bir tam sayı değil.",
    invalid_phone: "“{{value}}” geçerli bir numara değil. Yurt dışı numarasına ülke kodu ekleyin.",
    missing_value: "Bu hücre boş bırakılamaz.",
    phone_truncated:
      "Excel numarayı {{value}} olarak kısaltmış. Dosyayı .xlsx kaydedin veya sütunu metin yapın.",
    staff_deactivated: "Bu hesap devre dışı. Önce profilinden etkinleştirin.",
    too_long: "En fazla {{maxLength}} karakter kullanın.",
    unknown_department: "“{{value}}” adında birim yok. Adı düzeltin veya yukarıdan oluşturun.",
    unknown_role: "“{{value}}” bir rol değil. Personel, Teknisyen veya Birim sorumlusu yazın.",
    unreadable_characters:
      "“{{value}}” içindeki harfler bozulmuş. Dosyayı .xlsx veya CSV UTF-8 olarak kaydedin.",
  },
};

export const staffImportErrors: typeof en.staffImportErrors = {
  import_duplicate_column:
    "“{{firstHeader}}” ve “{{secondHeader}}” başlıkları aynı anlama geliyor. Sütunlardan birini silin.",
  import_header_not_found: "Başlık satırı bulunamadı. Ad Soyad ve E-posta başlıklarını ekleyin.",
  import_malformed_csv: "{{rowNumber}}. satır okunamıyor. Kapanmamış bir tırnak işareti olabilir.",
  import_missing_column: "Dosyada “{{column}}” sütunu yok.",
  import_multiple_sheets:
    "Birden çok sayfada personel listesi var: {{sheetNames}}. Birini bırakın.",
  import_no_rows: "Başlığın altında hiç satır yok.",
  import_preview_outdated: "Personel listesi değişti. Aktarmadan önce yeni önizlemeyi inceleyin.",
  import_too_large_unpacked:
    "Çalışma kitabı açıldığında {{maxSize}} sınırını aşıyor. Listeyi yeni bir dosyaya kopyalayın.",
  import_too_many_rows: "Dosyada {{maxRows, number}} satırdan fazlası var. Birkaç dosyaya bölün.",
  import_unsupported_format:
    "Dosya bozuk, parolalı ya da .xlsx veya .csv değil. Yeniden .xlsx olarak kaydedin.",
};
