from dataclasses import dataclass

from koridor.core.actor import Role


@dataclass(frozen=True)
class DemoDepartment:
    name: str
    # Full name and title.
    manager: tuple[str, str]
    # Team name, the members' title and their comma-separated names.
    teams: list[tuple[str, str, str]]
    role: Role = Role.STAFF


DEPARTMENTS = [
    DemoDepartment(
        "Yoğun Bakım",
        ("Elif Kaya", "Sorumlu hemşire"),
        [
            (
                "Gündüz ekibi",
                "Hemşire",
                "Zeynep Aydın, Mert Demir, Burak Öz, Selin Şahin, Aylin Tekin, Nazlı Güneş, "
                "İsmail Polat, Derya Uçar, Hande Erdem",
            ),
            (
                "Gece ekibi",
                "Hemşire",
                "Can Yılmaz, Gökçe Işık, Emre Çelik, Tuğba Aksoy, Onur Bozkurt, Pınar Sezer, "
                "Kerem Ateş, Büşra Doğan, Yasemin Önal",
            ),
        ],
    ),
    DemoDepartment(
        "Acil Servis",
        ("Murat Arslan", "Acil tıp uzmanı"),
        [
            (
                "Triyaj",
                "Hemşire",
                "Esra Koçak, Serkan Bulut, Merve Çakır, Tolga Özkan, Damla Kurt, Cem Ünal",
            ),
            (
                "Müdahale",
                "Acil tıp teknisyeni",
                "Fatma Şimşek, Barış Keskin, İrem Tan, Uğur Sarı, Özge Yavuz, Volkan Acar",
            ),
        ],
    ),
    DemoDepartment(
        "Radyoloji",
        ("Sibel Karaca", "Radyoloji uzmanı"),
        [
            (
                "Görüntüleme",
                "Radyoloji teknikeri",
                "Hakan Güler, Ceren Aktaş, Levent Duman, Şule Eren, Kaan Türk",
            )
        ],
    ),
    DemoDepartment(
        "Dahiliye",
        ("Nurcan Özdemir", "Sorumlu hemşire"),
        [
            (
                "Servis ekibi",
                "Hemşire",
                "Gizem Avcı, Yusuf Taş, Melis Korkmaz, Ebru Çetin, Sinan Bayram, Dilek Uysal",
            )
        ],
    ),
    DemoDepartment(
        "Teknik Servis",
        ("Hüseyin Kılıç", "Teknik servis şefi"),
        [
            ("Biyomedikal", "Biyomedikal teknikeri", "Okan Koç, Seda Altın"),
            ("Tesis bakımı", "Bakım teknisyeni", "Ramazan Gül, Erdal Çiftçi"),
        ],
        Role.TECHNICIAN,
    ),
]
