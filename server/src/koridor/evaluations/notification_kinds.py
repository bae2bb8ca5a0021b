from koridor.core.notification_kinds import NotificationCategory, NotificationKind, Subject, Target
from koridor.core.translation import Translation

OWN_EVALUATIONS = Target(
    NotificationCategory.ACCOUNT,
    Subject(Translation("Performans değerlendirmesi", "Performance evaluation")),
    "staff/{record_id}/evaluations",
)


class EvaluationNotification(NotificationKind):
    """The record is the evaluated person. A body never holds a score."""

    EVALUATION_CREATED = (
        OWN_EVALUATIONS,
        "{actor}, {year} yılının {quarter}. çeyreği için sizi değerlendirdi.",
        "{actor} evaluated you for Q{quarter} {year}.",
    )
    EVALUATION_UPDATED = (
        OWN_EVALUATIONS,
        "{actor}, {year} yılının {quarter}. çeyreğine ait değerlendirmenizi değiştirdi.",
        "{actor} changed your evaluation for Q{quarter} {year}.",
    )
    EVALUATION_DELETED = (
        OWN_EVALUATIONS,
        "{actor}, {year} yılının {quarter}. çeyreğine ait değerlendirmenizi sildi.",
        "{actor} deleted your evaluation for Q{quarter} {year}.",
    )
