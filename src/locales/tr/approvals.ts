import type * as en from "@/locales/en/approvals";

export const approvals: typeof en.approvals = {
  title: "Onaylar",
  waiting: "Onayınızı bekleyenler",
  emptyTitle: "Bekleyen onay yok",
  emptyMessage: "Kararınızı bekleyen vardiya planları ve talepler burada görünür.",
  offline: "Karar vermek için bağlantı gerekir.",
  truncated: "Bekleyen başka talepler de var. Bunları sonuçlandırdıkça listeye gelirler.",
  filters: {
    all: "Tümü",
    shift_week: "Plan",
    leave_request: "İzin",
    cover_request: "Devir",
    privacy_request: "KVKK",
  },
  kinds: {
    shift_week: "Vardiya planı",
    leave_request: "İzin talebi",
    cover_request: "Devir talebi",
    privacy_request: "KVKK başvurusu",
  },
  counts: {
    shift_week_one: "{{count}}\u00a0vardiya planı",
    shift_week_other: "{{count}}\u00a0vardiya planı",
    leave_request_one: "{{count}}\u00a0izin talebi",
    leave_request_other: "{{count}}\u00a0izin talebi",
    cover_request_one: "{{count}}\u00a0devir talebi",
    cover_request_other: "{{count}}\u00a0devir talebi",
    privacy_request_one: "{{count}}\u00a0başvuru",
    privacy_request_other: "{{count}}\u00a0başvuru",
  },
  filled: "{{assignmentCount}}/{{totalHeadcount}} dolu",
  privacyKinds: {
    data: "Verilerinin kopyasını istiyor",
    deletion: "Hesabının silinmesini istiyor",
  },
  startsOn: "Başlangıç: {{day}}",
  dueOn: "Son gün: {{day}}",
};
