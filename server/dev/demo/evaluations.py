"""An evaluation of every member for each of the last four completed quarters."""

from datetime import datetime, timedelta
from statistics import fmean

from dev.demo.hospital import DemoHospital
from dev.demo.leave import get_supervisor
from koridor.core.database import Session
from koridor.evaluations.models import Evaluation
from koridor.evaluations.service import format_quarter

QUARTER_COUNT = 4

# The scores for quality, punctuality, teamwork and initiative, and the comment.
DemoEvaluation = tuple[list[int], str]

# From the latest quarter.
EVALUATIONS_BY_NAME: dict[str, list[DemoEvaluation]] = {
    "Zeynep Aydın": [
        (
            [5, 4, 5, 5],
            "Vardiya sorumluluğunu güvenle üstleniyor. Yeni başlayanlara çok destek oldu.",
        ),
        ([4, 4, 5, 4], "Acil arabası için hazırladığı kontrol listesini bütün ekip kullanıyor."),
        ([4, 4, 4, 3], "Devir teslim notları çok düzeldi. Toplantılarda daha çok söz alabilir."),
        ([4, 3, 4, 3], "Dikkatli çalışıyor. Kayıtları vardiya bitmeden tamamlaması gerekiyor."),
    ],
    "Okan Koç": [
        (
            [5, 4, 4, 5],
            "Ventilatör bakımlarını aksatmadan tamamladı, yedek parça stokunu düzenledi.",
        ),
        ([5, 3, 4, 4], "Kritik arızalara hızlı dönüyor. Planlı bakımlardan ikisi gecikti."),
        ([4, 4, 4, 4], "Servislere verdiği cihaz eğitimi çok faydalı oldu."),
        ([4, 4, 3, 4], "Teknik bilgisi iyi. Kullandığı malzemeleri aynı gün kaydetmeli."),
    ],
    "Elif Kaya": [
        ([5, 5, 5, 4], "Kalite denetimine ekibini çok iyi hazırladı."),
        ([5, 4, 5, 4], "Acil Servis’e de destek verirken kendi birimini aksatmadı."),
        ([4, 5, 4, 4], "Çizelgeler zamanında hazırlanıyor, gece nöbetleri dengeli dağıtılıyor."),
        ([4, 4, 4, 4], "Ekibiyle iletişimi güçlü. Daha fazla iş devredebilir."),
    ],
}
COMMENTS_BY_SCORE = {
    3: [
        "Görevlerini yerine getiriyor, kayıtlarını daha düzenli tutmalı.",
        "Vardiya başlangıç saatlerine daha çok özen göstermesini konuştuk.",
    ],
    4: [
        "Düzenli ve güvenilir çalışıyor.",
        "Yoğun günlerde ekibine destek oldu.",
        "Hizmet içi eğitimlerini zamanında tamamladı.",
    ],
    5: ["Bu dönem ekibe örnek oldu, teşekkür ederim."],
}


async def seed_evaluations(session: Session, hospital: DemoHospital) -> None:
    for name, member in hospital.staff.items():
        evaluator = get_supervisor(hospital, member)
        if evaluator is member:
            continue
        evaluated_at = hospital.get_local_time(day_offset=0, hour=15)
        for scores, comment in EVALUATIONS_BY_NAME.get(name) or generate_evaluations(hospital):
            evaluated_at = get_previous_quarter_end(evaluated_at)
            quality, punctuality, teamwork, initiative = scores
            session.add(
                Evaluation(
                    facility_id=member.facility_id,
                    staff_id=member.id,
                    evaluator_id=evaluator.id,
                    period=format_quarter(evaluated_at),
                    quality=quality,
                    punctuality=punctuality,
                    teamwork=teamwork,
                    initiative=initiative,
                    encrypted_comment=session.context.cipher.encrypt_optional_text(comment),
                    updated_at=evaluated_at,
                )
            )


def generate_evaluations(hospital: DemoHospital) -> list[DemoEvaluation]:
    random = hospital.random
    score_sets = [random.choices([3, 4, 5], weights=[3, 5, 3], k=4) for _ in range(QUARTER_COUNT)]
    return [
        (scores, random.choice(COMMENTS_BY_SCORE[round(fmean(scores))])) for scores in score_sets
    ]


def get_previous_quarter_end(timestamp: datetime) -> datetime:
    first_month = timestamp.month - (timestamp.month - 1) % 3
    return timestamp.replace(month=first_month, day=1) - timedelta(days=1)
