import type * as en from "@/locales/en/home";

export const home: typeof en.home = {
  profile: "Profilim",
  greetings: {
    morning: "Günaydın, {{name}}",
    afternoon: "İyi günler, {{name}}",
    evening: "İyi akşamlar, {{name}}",
    night: "Merhaba, {{name}}",
  },
  counts: { open: "Açık", overdue: "Geciken", done: "Biten", faults: "İş emri" },
  countDescriptions: {
    open: "Açık görev: {{count}}",
    overdue: "Geciken görev: {{count}}",
    done: "Bu ay biten görev: {{count}}",
    faults: "Açık iş emri: {{count}}",
  },
  lastUpdated: "Son güncelleme {{time}}",
  shortcuts: { reportFault: "Arıza bildir", leave: "İzin", staff: "Personel" },
  nextTasks: "Sıradaki görevleriniz",
  nextTickets: "İş emirleriniz",
  unclaimedTasks: "Ekibinizi bekleyenler",
  unclaimedTickets: "Teknisyen bekleyenler",
  seeAll: "Tümü",
  departments: "Birimler",
  showAllDepartments: "{{count}} birimin tümünü göster",
  departmentCompletion: "{{department}}, bu ay görev tamamlama: {{rate}}",
  departmentCost: "{{department}}, bu ay bakım maliyeti: {{cost}}",
  setup: {
    title: "{{facility}} kurulumu",
    progress: "{{count}}/{{total}} adım tamamlandı",
    hide: "Kurulum listesini gizle",
    hideTitle: "Kurulum listesi gizlensin mi?",
    hideMessage: "Birim eklemeye ve personel davet etmeye Ayarlar'dan devam edebilirsiniz.",
    hideConfirm: "Gizle",
    stepDone: "Tamamlandı",
    steps: {
      hasDepartments: { title: "Birim ekleyin", hint: "Her iş bir birime bağlıdır." },
      hasInvitedStaff: { title: "Personeli davet edin", hint: "Tek tek veya bir tablodan." },
      hasDepartmentManagers: {
        title: "Birim sorumlusu seçin",
        hint: "Birimin işlerini o yürütür.",
      },
      hasTasks: { title: "İlk görevi oluşturun", hint: "Bir kişiye veya ekibe verin." },
      hasShifts: { title: "İlk haftayı planlayın", hint: "Vardiya ekleyip kişi atayın." },
    },
  },
};
