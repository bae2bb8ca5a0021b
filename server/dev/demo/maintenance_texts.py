"""The demo hospital's current tickets."""

from collections.abc import Sequence
from dataclasses import dataclass

from dev.demo import maintenance_photos as photos
from koridor.assets.models import MaintenanceCategory
from koridor.maintenance.models import TicketStatus, TicketUrgency

MEDICAL_DEVICE, ELECTRICAL, PLUMBING, HVAC, IT, BUILDING, OTHER = MaintenanceCategory
LOW, NORMAL, HIGH, CRITICAL = TicketUrgency
REPORTED, ASSIGNED, IN_PROGRESS, ON_HOLD, RESOLVED, CLOSED = TicketStatus


@dataclass(frozen=True)
class DemoWork:
    asset: str
    category: MaintenanceCategory
    description: str
    # The resolution, or the reason for a hold.
    note: str = ""
    labour_cost: int = 0
    # Name, quantity, unit and unit cost.
    materials: Sequence[tuple[str, str, str, str]] = ()


@dataclass(frozen=True)
class DemoTicket:
    # Also selects the department.
    reporter_name: str
    technician_name: str | None
    status: TicketStatus
    urgency: TicketUrgency
    age_hours: float
    work: DemoWork
    draw_photos: Sequence[photos.DrawPhoto] = ()


CURRENT_TICKETS = [
    DemoTicket(
        "Zeynep Aydın",
        "Okan Koç",
        IN_PROGRESS,
        CRITICAL,
        3,
        DemoWork(
            "İnfüzyon pompası 12",
            MEDICAL_DEVICE,
            "Set takılı değilken tıkanıklık alarmı veriyor. Kullanımdan çekildi.",
            labour_cost=500,
            materials=[("Basınç sensörü", "2", "adet", "75.50")],
        ),
        [photos.draw_infusion_pump, photos.draw_pump_label],
    ),
    DemoTicket(
        "Barış Keskin",
        None,
        REPORTED,
        CRITICAL,
        0.3,
        DemoWork("Defibrilatör 2", MEDICAL_DEVICE, "Günlük testte batarya hatası verdi."),
    ),
    DemoTicket(
        "Mert Demir",
        None,
        REPORTED,
        NORMAL,
        1.5,
        DemoWork("İlaç odası lavabosu", PLUMBING, "Sifondan su damlıyor, zemin kayganlaşıyor."),
        [photos.draw_leaking_sink],
    ),
    DemoTicket(
        "Gizem Avcı",
        None,
        REPORTED,
        LOW,
        27,
        DemoWork("Oda 304 penceresi", BUILDING, "Kol gevşemiş, pencere tam kapanmıyor."),
    ),
    DemoTicket(
        "Elif Kaya",
        "Okan Koç",
        ASSIGNED,
        HIGH,
        6,
        DemoWork("Hasta başı monitörü 4", MEDICAL_DEVICE, "SpO2 ölçümü aralıklı kesiliyor."),
    ),
    DemoTicket(
        "Esra Koçak",
        "Erdal Çiftçi",
        ASSIGNED,
        NORMAL,
        9,
        DemoWork("Triyaj bileklik yazıcısı", IT, "Barkodlar silik çıkıyor, okuyucu okumuyor."),
    ),
    DemoTicket(
        "Hakan Güler",
        "Ramazan Gül",
        IN_PROGRESS,
        HIGH,
        20,
        DemoWork(
            "BT odası kliması",
            HVAC,
            "E5 hatası veriyor ve su damlatıyor. Oda 27 derece.",
            labour_cost=900,
            materials=[("Drenaj pompası", "1", "adet", "2150.00")],
        ),
        [photos.draw_air_conditioner],
    ),
    DemoTicket(
        "Mert Demir",
        "Okan Koç",
        ON_HOLD,
        HIGH,
        30,
        DemoWork(
            "Oksijen tüpü manometresi",
            MEDICAL_DEVICE,
            "İbre dolu tüpte de sıfırda kalıyor.",
            "Yeni manometre sipariş edildi, iki iş günü içinde gelecek.",
            250,
        ),
    ),
    DemoTicket(
        "Zeynep Aydın",
        "Erdal Çiftçi",
        RESOLVED,
        HIGH,
        26,
        DemoWork(
            "Yatak 7 prizi",
            ELECTRICAL,
            "Prizde kararma ve yanık kokusu var.",
            "Priz ve kablosu değiştirildi, izolasyon testi yapıldı.",
            450,
            [("Topraklı priz", "1", "adet", "185.00"), ("NYM kablo", "2.5", "m", "48.90")],
        ),
        [photos.draw_burnt_socket],
    ),
    DemoTicket(
        "Fatma Şimşek",
        "Okan Koç",
        RESOLVED,
        NORMAL,
        50,
        DemoWork(
            "EKG cihazı 1",
            MEDICAL_DEVICE,
            "V3 derivasyonunda parazit var.",
            "Hasta kablosu değiştirildi, simülatörle doğrulandı.",
            400,
            [("EKG hasta kablosu", "1", "adet", "1680.00")],
        ),
    ),
    DemoTicket(
        "Zeynep Aydın",
        "Seda Altın",
        CLOSED,
        NORMAL,
        98,
        DemoWork(
            "Hasta yatağı 3",
            MEDICAL_DEVICE,
            "Baş kısmı kumandayla kalkmıyor.",
            "El kumandası değiştirildi.",
            350,
            [("El kumandası", "1", "adet", "1240.00")],
        ),
    ),
]
