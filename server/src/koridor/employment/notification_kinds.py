from koridor.core.notification_kinds import NotificationCategory, NotificationKind, Subject, Target
from koridor.core.translation import Translation

OWN_TERMS = Target(
    NotificationCategory.ACCOUNT,
    Subject(Translation("Çalışma koşullarınız", "Your working terms")),
    "staff/{record_id}/employment",
)
OWN_LEAVE = Target(
    NotificationCategory.LEAVE,
    Subject(Translation("İzin kuralları", "Leave rules")),
    "staff/{record_id}/leave/ledger",
)
SHIFT_RULES = Target(
    NotificationCategory.SHIFTS, Subject(Translation("Vardiya kuralları", "Shift rules")), "shifts"
)


class EmploymentNotification(NotificationKind):
    DEFAULT_TYPE_CHANGED = (
        OWN_TERMS,
        "{actor} kurumun varsayılan istihdam türünü değiştirdi. Çalışma süreniz ve izniniz "
        "artık yeni türe göre hesaplanıyor.",
        "{actor} changed the facility's usual employment type. Your hours and leave now follow the "
        "new type.",
    )
    DEFAULT_WEEKLY_HOURS_CHANGED = (
        OWN_TERMS,
        "{actor} kurumun çalışma koşullarını değiştirdi. Haftalık çalışma süreniz artık {hours} "
        "saat.",
        "{actor} changed the facility's working terms. Your week is now {hours} hours.",
    )
    LEAVE_COUNTING_CHANGED = (
        OWN_LEAVE,
        "{actor} yeni izin taleplerinizde günlerin nasıl sayılacağını değiştirdi.",
        "{actor} changed how the days of your new leave requests are counted.",
    )
    CARRY_OVER_CHANGED = (
        OWN_LEAVE,
        "{actor} kullanmadığınız yıllık izinlerin sonraki yıla aktarılma kuralını değiştirdi.",
        "{actor} changed how your unused annual leave carries over.",
    )
    MIN_REST_CHANGED = (
        SHIFT_RULES,
        "{actor} vardiyalar arası dinlenme süresini {hours} saat olarak değiştirdi.",
        "{actor} changed the rest between shifts to {hours} hours.",
    )
