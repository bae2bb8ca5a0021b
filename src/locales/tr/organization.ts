import type * as en from "@/locales/en/organization";

export const organization: typeof en.organization = {
  title: "Birimler ve ekipler",
  newDepartment: "Yeni birim",
  addDepartment: "Birim ekle",
  editDepartment: "Birimi düzenle",
  departmentName: "Birim adı",
  departmentPlaceholder: "Yoğun Bakım",
  noDepartments: "Henüz birim yok",
  noDepartmentsMessage: "Görevler, vardiyalar ve arızalar bir birime bağlıdır.",
  noDepartment: "Birimi yok",
  managers: "Sorumlular",
  managersHint: "Sorumlular bu birimde görev verir, vardiya planlar ve izin onaylar.",
  noManager: "Sorumlusu yok",
  noManagerMessage: "Sorumlu seçmek için birimi düzenleyin.",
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
  inviteSent: "{{name}} davet edildi.",
  invited: "Davet edildi",
  fullName: "Ad soyad",
  emailHint: "Bu adresle giriş yaparak katılır.",
  jobTitle: "Unvan",
  jobTitlePlaceholder: "Hemşire",
  roles: "Roller",
  roleDescriptions: {
    admin: "Birimleri ve personeli düzenler, rol verir, tüm raporları görür.",
    manager:
      "Sorumlu olduğu birimlerde görev verir, vardiya planlar, izin onaylar ve raporları görür.",
    staff: "Görev ve vardiyalarını takip eder, arıza bildirir, izin ister ve yazışır.",
    technician: "Tüm birimlerin arızalarını alır; yapılan işi, malzemeyi ve maliyeti kaydeder.",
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

export const organizationErrors: typeof en.organizationErrors = {
  email_taken: "Bu adresi başka biri kullanıyor.",
  facility_creation_closed:
    "Bu sunucuda az önce bir kurum oluşturuldu. Yöneticisinden davet isteyin.",
  name_taken: "Bu ad zaten kullanılıyor.",
  staff_inactive: "Bu kişinin hesabı etkin değil.",
  staff_not_in_department: "Tüm üyeler bu birimde çalışıyor olmalı.",
};
