from datetime import date

from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.directory.models import EmploymentType
from koridor.leave.models import LeaveType

SHEET_TITLE = Translation("Puantaj", "Timesheet")
NAME_HEADER = Translation("Adı soyadı", "Name")
TITLE_HEADER = Translation("Unvanı", "Title")

STAFF_NUMBER_HEADER = Translation("Sicil no", "Staff number")
EMPLOYMENT_HEADER = Translation("İstihdam", "Employment")
EMPLOYMENT_TYPES = {
    EmploymentType.CIVIL_SERVANT: Translation("Memur", "Civil servant"),
    EmploymentType.WORKER: Translation("İşçi", "Worker"),
}
NO_DEPARTMENT = Translation("Birimi olmayanlar", "No department")
REQUIRED_HOURS = Translation("Zorunlu saat", "Required hours")
WORKED_HOURS = Translation("Çalışılan saat", "Worked hours")
EXCESS_HOURS = Translation("Fazla mesai", "Excess hours")
TOTAL_HOURS = Translation("Toplam saat", "Total hours")
NIGHT_HOURS = Translation("Gece saati", "Night hours")
WEEKEND_HOURS = Translation("Hafta sonu saati", "Weekend hours")
HOLIDAY_HOURS = Translation("Resmî tatil saati", "Holiday hours")
LEAVE_DAYS = Translation("İzinli gün", "Leave days")
ABSENT_DAYS = Translation("Devamsız gün", "Absent days")

LEAVE_CODES = {
    LeaveType.ANNUAL: Translation("Yİ", "AL"),
    LeaveType.SICK: Translation("R", "SL"),
    LeaveType.UNPAID: Translation("Üİ", "UL"),
    LeaveType.COMPASSIONATE: Translation("Mİ", "CL"),
    LeaveType.PARENTAL: Translation("DOİ", "PL"),
    LeaveType.TIME_OFF_IN_LIEU: Translation("SZ", "TL"),
    LeaveType.OTHER: Translation("Dİ", "OL"),
}
ABSENCE_CODE = Translation("D", "AB")

NOTES = (
    Translation(
        "Yİ: yıllık izin · R: raporlu · Üİ: ücretsiz izin · Mİ: mazeret izni · DOİ: doğum izni · "
        "SZ: serbest zaman · Dİ: diğer izin · D: devamsız",
        "AL: annual leave · SL: sick leave · UL: unpaid leave · CL: compassionate leave · "
        "PL: parental leave · TL: time off in lieu · OL: other leave · AB: absent",
    ),
    Translation(
        "Gri: hafta sonu · Sarı: resmî tatil (yarım günler 13:00’te başlar) · Gece: 20:00–06:00",
        "Grey: weekend · Yellow: public holiday (half days start at 13:00) · Night: 20:00–06:00",
    ),
    Translation(
        "Bu birimin her vardiyası başladığı güne bütün olarak yazılır. İzinli ya da devamsız bir "
        "günde başlayan vardiya, saatleri düzeltilmedikçe sayılmaz.",
        "Each of this department’s shifts shows whole on its start day. One that starts on a day "
        "of leave or absence is not counted, unless its hours were corrected.",
    ),
    Translation(
        "Zorunlu, çalışılan ve fazla mesai saatleri bütün birimleri kapsar ve yalnızca kişinin "
        "kendi biriminde gösterilir. İşçilerde ara dinlenmesi düşülür; hafta, bittiği aya sayılır.",
        "Required, worked and excess hours cover every department and show only in the person’s "
        "own. A worker’s breaks are deducted, and a week counts in the month in which it ends.",
    ),
)
SIGNERS = (Translation("Düzenleyen", "Prepared by"), Translation("Onaylayan", "Approved by"))

# From Monday, separated by spaces.
WEEKDAYS = Translation("Pzt Sal Çar Per Cum Cts Paz", "Mon Tue Wed Thu Fri Sat Sun")


def format_day_header(day: date, language: Language) -> str:
    return f"{day.day}\n{WEEKDAYS.get_text(language).split()[day.weekday()]}"
