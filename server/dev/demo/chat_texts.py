from collections.abc import Callable
from dataclasses import dataclass

from dev.demo.chat_files import (
    build_crash_cart_checklist,
    build_inspection_agenda,
    draw_infusion_pump,
)

AYSE, ELIF, ZEYNEP, OKAN = "Ayşe Yıldırım", "Elif Kaya", "Zeynep Aydın", "Okan Koç"
MURAT, HUSEYIN, SELIN, MERT = "Murat Arslan", "Hüseyin Kılıç", "Selin Şahin", "Mert Demir"


@dataclass(frozen=True)
class DemoAttachment:
    name: str
    mime_type: str
    build_content: Callable[[], bytes]


@dataclass(frozen=True)
class DemoMessage:
    age_minutes: int
    sender_name: str
    body: str
    attachment: DemoAttachment | None = None
    # A reply quotes the message before it.
    is_reply: bool = False


@dataclass(frozen=True)
class DemoGroup:
    name: str
    # The creator first.
    member_names: list[str]
    messages: list[DemoMessage]


PUMP_PHOTO = DemoAttachment("Pompa 12.jpg", "image/jpeg", draw_infusion_pump)
CHECKLIST = DemoAttachment(
    "Acil arabası kontrol listesi.pdf", "application/pdf", build_crash_cart_checklist
)
AGENDA = DemoAttachment("Denetim programı.pdf", "application/pdf", build_inspection_agenda)

CHANNEL_MESSAGES = {
    "Yoğun Bakım": [
        DemoMessage(4400, ELIF, "Arkadaşlar, izin taleplerinizi nöbet listesinden önce girelim."),
        DemoMessage(4380, "Aylin Tekin", "Ben girdim Elif Hanım."),
        DemoMessage(2950, "Gökçe Işık", "Kapalı aspirasyon seti azaldı, son iki kutu kaldı."),
        DemoMessage(2941, ELIF, "İstemi yaptım, depo gün içinde gönderecek."),
        DemoMessage(2700, "Burak Öz", "Setler geldi, sağdaki dolaba yerleştirdim."),
        DemoMessage(2698, "Gökçe Işık", "Eline sağlık 🙏"),
        DemoMessage(1560, ELIF, "Haftaya kalite denetimi var."),
        DemoMessage(1559, ELIF, "Isı çizelgeleri ve narkotik defterinde eksik imza kalmasın."),
        DemoMessage(1541, ZEYNEP, "Narkotik defterini ben kontrol ederim."),
        DemoMessage(1530, "Can Yılmaz", "Isı çizelgeleri bende."),
        DemoMessage(1320, "Derya Uçar", "Dinlenme odasına börek bıraktım, afiyet olsun."),
        DemoMessage(1314, "İsmail Polat", "Harikasın Derya 👏"),
        DemoMessage(130, ZEYNEP, "12 numaralı pompa hata veriyor, kullanmayalım.", PUMP_PHOTO),
        DemoMessage(
            128, ELIF, "Teşekkürler. @Zeynep Aydın depodaki yedeği alabilirsiniz.", is_reply=True
        ),
        DemoMessage(121, ZEYNEP, "Aldım, sorunsuz çalışıyor."),
        DemoMessage(84, MERT, "", CHECKLIST),
        DemoMessage(83, MERT, "Listenin güncel hâli bu, eskisini kaldırdım."),
        DemoMessage(26, "Can Yılmaz", "Haftaya bir nöbetimi devralabilecek var mı?"),
        DemoMessage(9, "Nazlı Güneş", "Hangi gün? Programıma bakıp yazayım.", is_reply=True),
    ],
    "Acil Servis": [
        DemoMessage(1700, MURAT, "Ambulans girişinde çalışma var, araçlar yan kapıyı kullanacak."),
        DemoMessage(1688, "Serkan Bulut", "Güvenliğe de haber verdim hocam."),
        DemoMessage(310, "Esra Koçak", "Triyajdaki barkod yazıcısının etiketi bitmek üzere."),
        DemoMessage(302, ELIF, "Yoğun Bakım’da fazlası var, iki rulo gönderiyorum."),
        DemoMessage(41, "Fatma Şimşek", "Resüsitasyon odasının kontrolü tamam, eksik yok."),
    ],
    "Radyoloji": [
        DemoMessage(1490, "Sibel Karaca", "Dozimetre değişimi başladı, eskileri odama bırakın."),
        DemoMessage(1470, "Hakan Güler", "Benimkini bıraktım hocam."),
        DemoMessage(200, "Ceren Aktaş", "Kontrast madde siparişi teslim alındı."),
    ],
    "Dahiliye": [
        DemoMessage(1620, "Nurcan Özdemir", "Yeni düşme riski formları bankoda."),
        DemoMessage(1601, "Gizem Avcı", "Eski formları topladım."),
        DemoMessage(150, "Yusuf Taş", "Temiz çamaşırlar geldi, sayımı yaptım."),
    ],
    "Teknik Servis": [
        DemoMessage(2900, HUSEYIN, "Denetimden önce kalibrasyon etiketlerini gözden geçirelim."),
        DemoMessage(2880, OKAN, "Yoğun Bakım ve Acil bende."),
        DemoMessage(2876, "Seda Altın", "Radyoloji ile Dahiliye’yi ben alıyorum."),
        DemoMessage(420, "Ramazan Gül", "Jeneratör testi tamam, yakıt yüzde 80."),
        DemoMessage(33, HUSEYIN, "Yedek parçalar geldi. Kullandığınızı kayda işlemeyi unutmayın."),
    ],
}

GROUPS = [
    DemoGroup(
        "Birim sorumluları",
        [AYSE, ELIF, MURAT, HUSEYIN, "Sibel Karaca", "Nurcan Özdemir"],
        [
            DemoMessage(3000, AYSE, "Kalite denetimi haftaya. Program ekte.", AGENDA),
            DemoMessage(2984, MURAT, "Acil için saat uygun."),
            DemoMessage(2960, ELIF, "Bizim için de uygun, ekibe duyuracağım."),
            DemoMessage(260, AYSE, "Bekleyen nöbet listelerini bugün onaya gönderebilir misiniz?"),
            DemoMessage(47, "Nurcan Özdemir", "Dahiliye’ninki bitmek üzere Ayşe Hanım."),
        ],
    ),
    DemoGroup(
        "Ventilatör eğitimi",
        [ELIF, ZEYNEP, OKAN, SELIN, MERT, "Emre Çelik", "Barış Keskin"],
        [
            DemoMessage(5800, ELIF, "Yeni ventilatörlerin eğitimini buradan planlayalım."),
            DemoMessage(5770, OKAN, "Bir saat yeterli. Cihazı eğitim salonuna ben getiririm."),
            DemoMessage(5742, "Emre Çelik", "Gece ekibi için ikinci bir oturum olur mu?"),
            DemoMessage(5735, OKAN, "Olur, vardiya değişimine denk getiririz."),
            DemoMessage(1800, ZEYNEP, "Alarm ayarlarının da üzerinden geçebilirsek çok iyi olur."),
        ],
    ),
]

DIRECT_MESSAGES = {
    (ZEYNEP, ELIF): [
        DemoMessage(1460, ZEYNEP, "Elif Hanım, kardeşimin düğünü için izin talebi girdim."),
        DemoMessage(1432, ELIF, "Hayırlı olsun! Listeye bakıp döneceğim."),
        DemoMessage(1430, ZEYNEP, "Çok teşekkür ederim."),
    ],
    (SELIN, ZEYNEP): [
        DemoMessage(2820, SELIN, "Stetoskobum sende mi kaldı?"),
        DemoMessage(2811, ZEYNEP, "Evet, dolabına bıraktım 😊"),
        DemoMessage(17, SELIN, "Molada kahve içelim mi?"),
    ],
    (ZEYNEP, OKAN): [
        DemoMessage(118, ZEYNEP, "Okan Bey, 12 numaralı pompa bu hatayı veriyor.", PUMP_PHOTO),
        DemoMessage(104, OKAN, "Basınç sensörüne benziyor. Fişini çekin, gelip alacağım."),
        DemoMessage(22, ZEYNEP, "Etiketleyip cihaz odasına koydum."),
    ],
    (AYSE, ELIF): [
        DemoMessage(1380, AYSE, "Gece ekibi için ek personel ihtiyacı sürüyor mu?"),
        DemoMessage(1351, ELIF, "Evet, izin dönemlerinde bir kişi eksik kalıyoruz."),
        DemoMessage(55, AYSE, "Yönetim kurulunun gündemine aldım."),
    ],
    (HUSEYIN, AYSE): [
        DemoMessage(1900, HUSEYIN, "Asansör bakımı için üç firmadan teklif istedim."),
        DemoMessage(1875, AYSE, "Hepsi gelince birlikte bakalım."),
        DemoMessage(38, HUSEYIN, "Teklifler geldi, uygun olduğunuzda uğrayabilirim."),
    ],
}
