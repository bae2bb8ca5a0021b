from koridor.core.translation import Translation

TITLE = Translation("Nöbet listesi", "Duty roster")
DRAFT = Translation("TASLAK · onaylanmadı", "DRAFT · not approved")
TOTAL_HEADERS = (
    Translation("Saat", "Hours"),
    Translation("Zorunlu", "Required"),
    Translation("Fark", "Balance"),
    Translation("Gece", "Nights"),
    Translation("H. sonu", "W/ends"),
)
OFF_CODE = Translation("İ", "L")
OFF_NOTE = Translation("İ: izinli", "L: on leave")
LEAVE_TYPES_NOTE = Translation("Bu kopyayı panoya asmayın.", "This copy is not for the wall.")
START_TIME_NOTE = Translation("{letter}: başlangıç {time}", "{letter}: starts at {time}")
LEGEND = Translation(
    "Saatler vardiyanın başladığı güne yazılır · Kalın: vardiya sorumlusu · "
    "Parantez: başka birimde · Gri: hafta sonu ve resmî tatil",
    "Hours are on the day on which the shift starts · Bold: shift leader · "
    "Brackets: in another department · Grey: weekend and public holiday",
)
