from koridor.core.translation import Translation
from koridor.leave.models import LeaveType

SHEET_TITLE = Translation("Puantaj", "Timesheet")
NAME_HEADER = Translation("Adı soyadı", "Name")
TITLE_HEADER = Translation("Unvanı", "Title")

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
    LeaveType.OTHER: Translation("Dİ", "OL"),
}
ABSENCE_CODE = Translation("D", "AB")

NOTES = (
    Translation(
        "Yİ: yıllık izin · R: raporlu · Üİ: ücretsiz izin · Dİ: diğer izin · D: devamsız · "
        "Gri: hafta sonu · Sarı: resmî tatil (yarım günler 13:00’te başlar) · Gece: 20:00–06:00",
        "AL: annual leave · SL: sick leave · UL: unpaid leave · OL: other leave · AB: absent · "
        "Grey: weekend · Yellow: public holiday (half days start at 13:00) · Night: 20:00–06:00",
    ),
    Translation(
        "Saatler bu birimin yayınlanmış vardiyalarından alınır ve gece yarısında bölünür. "
        "İzinli ya da devamsız bir günde başlayan vardiya sayılmaz.",
        "Hours come from this department’s published shifts, split at midnight. "
        "A shift that starts on a day of leave or absence is not counted.",
    ),
)
PREPARED_BY = Translation("Düzenleyen", "Prepared by")
APPROVED_BY = Translation("Onaylayan", "Approved by")

# From Monday, separated by spaces.
WEEKDAYS = Translation("Pzt Sal Çar Per Cum Cmt Paz", "Mon Tue Wed Thu Fri Sat Sun")
