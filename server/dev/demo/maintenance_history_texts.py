"""The demo hospital's recurring faults and its maintenance plans."""

from dataclasses import dataclass

from dev.demo.maintenance_texts import (
    BUILDING,
    ELECTRICAL,
    HVAC,
    IT,
    MEDICAL_DEVICE,
    OTHER,
    PLUMBING,
    DemoWork,
)


@dataclass(frozen=True)
class DemoPlan:
    department_name: str
    interval_days: int
    due_in_days: int
    work: DemoWork
    is_active: bool = True


COMMON_FAULTS = [
    DemoWork(
        "Koridor aydınlatması",
        ELECTRICAL,
        "İki armatür yanıp sönüyor.",
        "Paneller değiştirildi.",
        300,
        [("LED panel", "2", "adet", "420.00")],
    ),
    DemoWork(
        "Personel lavabosu",
        PLUMBING,
        "Musluk kapanmıyor.",
        "Kartuş ve contalar yenilendi.",
        350,
        [("Batarya kartuşu", "1", "adet", "265.00"), ("Conta", "4", "adet", "12.75")],
    ),
    DemoWork(
        "Dinlenme odası kliması",
        HVAC,
        "Ayarlanan sıcaklığa ulaşmıyor.",
        "Kaçak giderildi, gaz dolumu yapıldı.",
        750,
        [("R32 soğutucu gaz", "0.8", "kg", "950.00")],
    ),
    DemoWork(
        "Banko bilgisayarı",
        IT,
        "Çalışırken kendiliğinden kapanıyor.",
        "Güç kaynağı değiştirildi.",
        250,
        [("Güç kaynağı", "1", "adet", "1150.00")],
    ),
    DemoWork("Giriş kapısı", BUILDING, "Kapı çarparak kapanıyor.", "Hidrolik ayarlandı.", 400),
    DemoWork("Malzeme arabası", OTHER, "Tekerleği kilitleniyor.", "Tekerlek onarıldı.", 200),
]

DEPARTMENT_FAULTS = {
    "Yoğun Bakım": [
        DemoWork(
            "Ventilatör 2",
            MEDICAL_DEVICE,
            "Oksijen kalibrasyonu başarısız oluyor.",
            "Oksijen hücresi değiştirildi, kalibrasyon yapıldı.",
            900,
            [("Oksijen hücresi", "1", "adet", "3450.00")],
        ),
        DemoWork(
            "İnfüzyon pompası 5",
            MEDICAL_DEVICE,
            "Fişten çekilince hemen kapanıyor.",
            "Batarya değiştirildi.",
            400,
            [("Batarya", "1", "adet", "1875.00")],
        ),
    ],
    "Acil Servis": [
        DemoWork(
            "Transport monitörü",
            MEDICAL_DEVICE,
            "Tansiyon ölçümü yarıda kesiliyor.",
            "Manşon ve hortumu değiştirildi.",
            350,
            [("Manşon seti", "1", "adet", "980.00")],
        ),
        DemoWork("Sedye 6", OTHER, "Freni tutmuyor.", "Fren pedalı ayarlandı.", 300),
    ],
    "Radyoloji": [
        DemoWork(
            "Mobil röntgen",
            MEDICAL_DEVICE,
            "Kolimatör ışığı yanmıyor.",
            "Lamba değiştirildi, ışık alanı doğrulandı.",
            1500,
            [("Kolimatör lambası", "1", "adet", "2780.00")],
        ),
        DemoWork("Raporlama istasyonu", IT, "Görüntüler geç açılıyor.", "Ağ ucu yenilendi.", 450),
    ],
    "Dahiliye": [
        DemoWork(
            "Oda 308 çağrı butonu",
            ELECTRICAL,
            "Çağrı bankoya düşmüyor.",
            "Buton değiştirildi.",
            250,
            [("Çağrı butonu", "1", "adet", "540.00")],
        ),
    ],
    "Teknik Servis": [
        DemoWork("Hidrofor", PLUMBING, "Basınç dalgalanıyor.", "Basınç şalteri ayarlandı.", 600),
    ],
}

PLANS = [
    DemoPlan(
        "Teknik Servis",
        7,
        2,
        DemoWork("Jeneratör", ELECTRICAL, "30 dakika yük testi.", "Değerler normal.", 300),
    ),
    DemoPlan(
        "Yoğun Bakım",
        14,
        14,
        DemoWork("Medikal gaz prizleri", MEDICAL_DEVICE, "Kaçak testi.", "Kaçak yok.", 350),
    ),
    DemoPlan(
        "Yoğun Bakım",
        30,
        5,
        DemoWork(
            "İzolasyon odası havalandırması",
            HVAC,
            "Ön filtreleri değiştirin, negatif basıncı ölçün.",
            "Filtreler değiştirildi, basınç farkı uygun.",
            600,
            [("Ön filtre", "4", "adet", "310.00")],
        ),
    ),
    DemoPlan(
        "Yoğun Bakım",
        90,
        11,
        DemoWork("Ventilatörler", MEDICAL_DEVICE, "Akış kalibrasyonu.", "Kalibre edildi.", 2400),
    ),
    DemoPlan(
        "Acil Servis",
        30,
        1,
        DemoWork("Defibrilatörler", MEDICAL_DEVICE, "Enerji çıkış testi.", "Test başarılı.", 700),
    ),
    DemoPlan(
        "Radyoloji",
        30,
        8,
        DemoWork("MR soğutma grubu", HVAC, "Debi ve sıcaklık kontrolü.", "Değerler normal.", 1800),
    ),
    DemoPlan(
        "Teknik Servis",
        30,
        17,
        DemoWork("Sedye asansörü", BUILDING, "Halat ve fren kontrolü.", "Bakım yapıldı.", 1500),
    ),
    DemoPlan(
        "Dahiliye",
        180,
        20,
        DemoWork("Su sebili", PLUMBING, "Filtre değişimi. Tadilat bitene kadar kullanılmıyor."),
        is_active=False,
    ),
]
