from dataclasses import dataclass

from koridor.tasks.models import TaskPriority, TaskStatus

LOW, NORMAL, HIGH, URGENT = TaskPriority


@dataclass(frozen=True)
class DemoTask:
    title: str
    # Selects the department and the team, and is the assignee unless `is_unclaimed`.
    member_name: str
    priority: TaskPriority
    due_in_hours: int | None
    description: str = ""
    status: TaskStatus = TaskStatus.OPEN
    progress: int = 0
    note: str = ""
    is_unclaimed: bool = False


CURRENT_TASKS = [
    DemoTask(
        "Acil arabasını tamamla",
        "Zeynep Aydın",
        URGENT,
        0,
        "2. ve 3. çekmecedeki miadı dolan ilaçları değiştirin, ardından arabayı mühürleyin.",
        TaskStatus.IN_PROGRESS,
        60,
        "2. çekmece tamam. Kalanları eczane gönderiyor.",
    ),
    DemoTask(
        "Oksijen tüplerini kontrol et",
        "Mert Demir",
        HIGH,
        3,
        "Transport tüplerinin basıncını ölçüp çizelgeye işleyin.",
        TaskStatus.BLOCKED,
        30,
        "Manometre arızalı, teknik servisten yenisi bekleniyor.",
    ),
    DemoTask("Narkotik dolabı sayımı", "Zeynep Aydın", HIGH, 4, "Sayımı iki imzayla kaydedin."),
    DemoTask("Buzdolabı ısılarını kaydet", "Can Yılmaz", NORMAL, 7),
    DemoTask("İzolasyon odasını hazırla", "Mert Demir", HIGH, 5, is_unclaimed=True),
    DemoTask("El hijyeni gözlem formu", "Zeynep Aydın", NORMAL, 26, "En az 20 gözlem gerekli."),
    DemoTask("Çarşaf stokunu say", "Burak Öz", LOW, 96),
    DemoTask("Oryantasyon dosyasını güncelle", "Zeynep Aydın", LOW, None),
    DemoTask("Ventilatör devrelerini değiştir", "Selin Şahin", NORMAL, -20),
    DemoTask("Eğitim katılım listesini ilet", "Aylin Tekin", LOW, -190),
    DemoTask("Defibrilatör günlük testi", "Barış Keskin", URGENT, 1),
    DemoTask("Triyaj formlarını yenile", "Esra Koçak", NORMAL, -30),
    DemoTask("Afet çantalarını gözden geçir", "İrem Tan", NORMAL, -340),
    DemoTask("Sedye frenlerini kontrol et", "Cem Ünal", LOW, -75),
    DemoTask("Dikiş setlerini sterilizasyona gönder", "Uğur Sarı", HIGH, 6, is_unclaimed=True),
    DemoTask("Dozimetreleri topla", "Ceren Aktaş", NORMAL, -50),
    DemoTask("Kurşun önlük kontrolü", "Hakan Güler", HIGH, 22),
    DemoTask("İlaç miat kontrolü", "Gizem Avcı", HIGH, 8),
    DemoTask("Depo raflarını etiketle", "Yusuf Taş", LOW, -520),
    DemoTask("Yedek parça envanterini çıkar", "Okan Koç", NORMAL, 48),
    DemoTask("Kalibrasyon belgelerini arşivle", "Okan Koç", LOW, None),
]

ROUTINE_TITLES = {
    "Yoğun Bakım": [
        "Monitör alarm sınırlarını gözden geçir",
        "Aspiratörleri kontrol et",
        "Sarf malzeme istemi yap",
        "Kan gazı cihazı kalite kontrolü",
    ],
    "Acil Servis": [
        "Resüsitasyon odasını hazırla",
        "Ambulans çantasını tamamla",
        "Pansuman arabasını düzenle",
    ],
    "Radyoloji": ["BT günlük kalibrasyonu", "Kontrast madde sayımı", "MR helyum seviyesini kaydet"],
    "Dahiliye": ["Glukometre kontrolü", "Tedavi odasını düzenle", "Tıbbi atık teslimi"],
    "Teknik Servis": ["Jeneratör yakıt seviyesi", "Medikal gaz basınç turu", "Kazan dairesi turu"],
}
