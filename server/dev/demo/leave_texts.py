from dataclasses import dataclass

from koridor.leave.models import LeaveStatus, LeaveType


@dataclass(frozen=True)
class DemoLeave:
    member_name: str
    # Days from the Monday of the current week.
    day_offset: int
    day_count: int
    note: str = ""
    type: LeaveType = LeaveType.ANNUAL
    status: LeaveStatus = LeaveStatus.APPROVED
    decision_note: str = ""


DEMO_LEAVE = [
    DemoLeave(
        "Zeynep Aydın", -168, 7, "Ailemle Ayvalık’a gideceğim.", decision_note="İyi tatiller."
    ),
    DemoLeave("Zeynep Aydın", -61, 2, "İki günlük raporum var.", LeaveType.SICK),
    DemoLeave(
        "Zeynep Aydın",
        -32,
        3,
        "Kuzenimin nişanı için İzmir’e gideceğim.",
        status=LeaveStatus.REJECTED,
        decision_note="O hafta kalite denetimi var, ekibin tam olması gerekiyor.",
    ),
    DemoLeave("Zeynep Aydın", 28, 4, "Ev taşıyorum.", decision_note="Kolay gelsin."),
    DemoLeave("Zeynep Aydın", 45, 2, status=LeaveStatus.WITHDRAWN),
    DemoLeave("Zeynep Aydın", 60, 3, "Kardeşimin düğünü var.", status=LeaveStatus.PENDING),
    DemoLeave("Mert Demir", 10, 3, "Yüksek lisans sınavlarım var.", status=LeaveStatus.PENDING),
    DemoLeave("Selin Şahin", 7, 3, "Annemleri ziyarete Trabzon’a gideceğim."),
    DemoLeave("Hande Erdem", 0, 7),
    DemoLeave("Yasemin Önal", 11, 5, "Uçak biletimi aldım."),
    DemoLeave("Kerem Ateş", -6, 3, type=LeaveType.SICK, decision_note="Raporu teslim alındı."),
    DemoLeave("Büşra Doğan", 21, 3, "Evlilik izni.", LeaveType.OTHER, decision_note="Mutluluklar!"),
    DemoLeave("Elif Kaya", -140, 10, "Yerime Burak Öz bakacak."),
    DemoLeave("Elif Kaya", -47, 2, "Yoğun bakım hemşireliği kongresi.", LeaveType.OTHER),
    DemoLeave("Elif Kaya", 35, 5, "Çizelgeyi önceden hazırlayacağım.", status=LeaveStatus.PENDING),
    DemoLeave("Damla Kurt", -3, 10),
    DemoLeave("Uğur Sarı", 14, 12, "Memlekette işlerim var.", LeaveType.UNPAID),
    DemoLeave("Ceren Aktaş", 17, 4, status=LeaveStatus.PENDING),
    DemoLeave(
        "Sinan Bayram", 2, 5, "Babalık izni.", LeaveType.OTHER, decision_note="Gözünüz aydın!"
    ),
    DemoLeave("Okan Koç", -154, 9),
    DemoLeave(
        "Okan Koç",
        -25,
        2,
        status=LeaveStatus.CANCELLED,
        decision_note="Ventilatör kalibrasyonu öne alındı, konuştuğumuz gibi erteliyoruz.",
    ),
    DemoLeave("Okan Koç", 24, 2, "Ertelenen iznim. Açık işleri Seda’ya devredeceğim."),
    DemoLeave("Ayşe Yıldırım", -126, 12),
    DemoLeave("Ayşe Yıldırım", 49, 5, "Vekâlet Murat Arslan’da olacak."),
]

# Member name, days from the Monday of the current week, and reason.
DEMO_ABSENCES = [
    ("Zeynep Aydın", -40, "Yol kapandığı için servis gelmedi, telefonla haber verdi."),
    ("Emre Çelik", -19, "Vardiyaya gelmedi, ulaşılamadı."),
    ("Emre Çelik", -4, "Vardiya gününü karıştırmış."),
    ("Tolga Özkan", -2, "Aracı yolda kalmış, sabah haber verdi."),
    ("Levent Duman", -12, "Ailevi bir nedenle gelemedi."),
    ("Okan Koç", -53, "Evini su bastığı için gelemedi."),
]
