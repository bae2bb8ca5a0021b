import type * as en from "@/locales/en/notifications";

export const notifications: typeof en.notifications = {
  title: "Bildirimler",
  new: "Yeni",
  unreadCount: "{{count}} okunmamış",
  markAllRead: "Tümünü okundu say",
  emptyTitle: "Henüz bildirim yok",
  emptyMessage: "Görev, vardiya, arıza ve izinlerinizle ilgili gelişmeler burada görünür.",
  categories: {
    tasks: "Görevler",
    shifts: "Vardiyalar",
    maintenance: "Bakım",
    chat: "Sohbet",
    leave: "İzin",
    approvals: "Onaylar",
    announcements: "Duyurular",
    account: "Hesabım",
  },
  unavailable: "Bu kayıt silinmiş ya da artık erişiminiz yok.",
  anonymous: { title: "Yeni bildirim", body: "Görmek için Koridor'a giriş yapın." },
  unsentFault: {
    title: "Arıza bildiriminiz henüz gönderilmedi",
    body: "Göndermek için bağlantı varken Koridor'u açın. Acilse teknik servisi arayın.",
  },
  permission: {
    title: "Bildirim izni kapalı",
    message: "Uyarıları ve vardiya hatırlatmalarını almak için bu telefonda izin verin.",
    allow: "Bildirimlere izin ver",
  },
  settings: {
    title: "Bildirim ayarları",
    descriptions: {
      tasks: "Atama, yorum ve durum",
      shifts: "Plan, devir ve hatırlatma",
      maintenance: "Arızalar ve planlı bakım",
      chat: "Yeni mesajlar ve gruplar",
      leave: "İzin taleplerinizin sonucu",
      approvals: "Sizi bekleyen talepler",
      announcements: "Yönetimden gelenler",
      account: "Rol, ekip ve değerlendirme",
    },
    inboxNote:
      "Kapattığınız konularda uyarı gelmez. Gelişmeleri yine Bildirimler'de, mesajları Sohbet'te görürsünüz.",
    mail: "E-posta",
    mailDescription: "Okunmayan acil uyarılar",
    mailNote:
      "Kritik arıza, acil görev veya duyuru, vardiya devri talebi ve 48 saat içindeki vardiya değişikliği 2 dakika içinde okunmazsa e-postayla da gönderilir.",
    deliveryNote:
      "Koridor açıkken uyarılar hemen gelir. Kapalıyken ne zaman denetleneceğine telefonunuz karar verir; bu saatler sürebilir. Vardiya hatırlatmaları için bağlantı gerekmez.",
  },
};
