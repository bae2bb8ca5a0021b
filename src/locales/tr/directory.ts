import type * as en from "@/locales/en/directory";

export const directory: typeof en.directory = {
  title: "Birimler ve ekipler",
  newDepartment: "Yeni birim",
  addDepartment: "Birim ekle",
  editDepartment: "Birimi düzenle",
  departmentName: "Birim adı",
  departmentPlaceholder: "Yoğun Bakım",
  noDepartments: "Henüz birim yok",
  noDepartmentsMessage: "Görevler, vardiyalar ve arızalar bir birime bağlıdır.",
  noDepartment: "Birimi yok",
  deletedDepartment: "Silinmiş birim",
  delete: {
    description: "Yalnızca hiç kullanılmadıysa",
    title: "{{name}} silinsin mi?",
    confirm: "Evet, sil",
    department: { label: "Birimi sil", message: "Silinen birim geri getirilemez." },
    team: { label: "Ekibi sil", message: "Silinen ekip geri getirilemez." },
  },
  archive: {
    description: "Listelerden kalkar, geçmişi korunur",
    title: "{{name}} arşivlensin mi?",
    confirm: "Evet, arşivle",
    status: "Arşivde",
    restore: "Geri getir",
    blockedTitle: "Henüz arşivlenemez",
    department: {
      label: "Birimi arşivle",
      message:
        "Birime yeni personel veya iş eklenemez; birim sorumluları kaldırılır. Geçmişi raporlarda kalır ve birimi geri getirebilirsiniz.",
      restored: "{{name}} geri getirildi. Birim sorumlularını yeniden seçin.",
    },
    team: {
      label: "Ekibi arşivle",
      message:
        "Ekibe yeni görev verilemez; üyeleri ekipten çıkarılır. Geçmişi raporlarda kalır ve ekibi geri getirebilirsiniz.",
      restored: "{{name}} geri getirildi. Üyelerini yeniden seçin.",
    },
  },
  dependents: {
    staff: {
      count_one: "{{count}} etkin personel",
      count_other: "{{count}} etkin personel",
      hint: "Başka birime taşıyın veya devre dışı bırakın",
    },
    tasks: {
      count_one: "{{count}} açık görev",
      count_other: "{{count}} açık görev",
      hint: "Tamamlayın, iptal edin veya taşıyın",
    },
    templates: {
      count_one: "{{count}} tekrarlanan görev",
      count_other: "{{count}} tekrarlanan görev",
      hint: "Duraklatın veya silin",
    },
    tickets: {
      count_one: "{{count}} açık iş emri",
      count_other: "{{count}} açık iş emri",
      hint: "Çözün veya taşıyın",
    },
    assets: {
      count_one: "{{count}} cihaz",
      count_other: "{{count}} cihaz",
      hint: "Taşıyın veya hurdaya ayırın",
    },
    plans: {
      count_one: "{{count}} bakım planı",
      count_other: "{{count}} bakım planı",
      hint: "Duraklatın veya taşıyın",
    },
    shifts: {
      count_one: "{{count}} bitmemiş vardiya",
      count_other: "{{count}} bitmemiş vardiya",
      hint: "Taslakları silin, yayınlananların bitmesini bekleyin",
    },
  },
  managers: "Birim sorumluları",
  managersHint: "Bu birimde görev verir, vardiya planlar ve izin onaylarlar.",
  noManager: "Birim sorumlusu yok",
  teams: "Ekipler",
  newTeam: "Yeni ekip",
  editTeam: "Ekibi düzenle",
  teamName: "Ekip adı",
  teamPlaceholder: "Gündüz ekibi",
  noTeamsMessage: "Bir görevi birkaç kişiye birden vermek için ekip oluşturun.",
  members: "Üyeler",
  membersHint: "Ekibe verilen bir görevi her üye üstlenebilir.",
  staff: "Personel",
  noStaffMessage: "Bu birimde henüz kimse yok. Önce birini davet edin.",
  invite: "Personel davet et",
  sendInvite: "Daveti gönder",
  willManage: "Bu kişi {{name}} biriminin sorumlusu olacak.",
  showAllStaff: "Tümünü göster",
  fullName: "Ad soyad",
  emailHint: "Bu adresle giriş yaparak katılır.",
  jobTitle: "Unvan",
  jobTitlePlaceholder: "Örn. Hemşire",
  roles: "Roller",
  roleDescriptions: {
    admin: "Birimleri ve personeli düzenler, rol verir, tüm raporları görür.",
    manager:
      "Sorumlu olduğu birimlerde görev verir, vardiya planlar, izin onaylar ve raporları görür.",
    staff: "Görev ve vardiyalarını takip eder, arıza bildirir, izin ister ve yazışır.",
    technician: "Tüm birimlerin arızalarını alır; yapılan işi, malzemeyi ve maliyeti kaydeder.",
  },
  facility: {
    title: "Kurum ayarları",
    saved: "Kurum ayarları kaydedildi.",
    timeZone: "Saat dilimi",
    timeZoneHint:
      "Herkes saatleri bu dilimde görür. İlk vardiyayı planlamadan önce kontrol edin; sonra değiştirilemez.",
    timeZoneUnsupported: "Bu telefon o saat dilimini tanımıyor. Yakın bir şehir seçin.",
    currency: "Para birimi",
    currencyHint: "TRY veya EUR gibi bir kod. Kayıtlı tutarlar çevrilmez.",
    currencyInvalid: "TRY veya EUR gibi üç harfli bir kod girin.",
    rules: "İzin ve vardiya kuralları",
    leaveCountingHint: "Değişiklik yalnızca yeni izin taleplerine uygulanır.",
    minRestHours: "Vardiyalar arası dinlenme (saat)",
    minRestHoursHint: "Daha kısa dinlenmede birim sorumlusu uyarılır.",
    weeklyHoursHint: "Zorunlu saatler buna göre hesaplanır. Kişiye özel süre profilden girilir.",
  },
  leaveCounting: {
    label: "İzin hesabı",
    calendar_days: { label: "Takvim günü", description: "İznin her günü bakiyeden düşer." },
    working_days: {
      label: "İş günü",
      description:
        "Hafta tatili ve resmî tatiller düşmez. 4857 sayılı İş Kanunu özel işverenler için bunu gerektirir.",
    },
  },
};

export const directoryErrors: typeof en.directoryErrors = {
  archive_blocked: "Hâlâ bağlı personel veya açık iş var.",
  archived_reference:
    "Birim veya ekip arşivde. Başka birini seçin ya da yöneticinizden geri getirmesini isteyin.",
  department_in_use:
    "Personeli, sorumlusu, ekibi veya geçmiş kaydı olan birim silinemez. Bunun yerine arşivleyin.",
  team_in_use: "Görev verilmiş bir ekip silinemez. Bunun yerine arşivleyin.",
  time_zone_in_use:
    "Bu saat dilimi kayıtlı vardiyaların saatini ya da geçmiş işlerin tarihini kaydırır. Önceki dilimi seçin.",
  email_taken: "Bu adresi başka biri kullanıyor.",
  facility_creation_closed:
    "Bu sunucuda az önce bir kurum oluşturuldu. Yöneticisinden davet isteyin.",
  name_taken: "Bu ad zaten kullanılıyor.",
  staff_inactive: "Bu kişinin hesabı devre dışı.",
  staff_not_in_department: "Tüm üyeler bu birimde çalışıyor olmalı.",
};
