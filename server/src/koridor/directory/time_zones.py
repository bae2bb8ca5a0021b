from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo, available_timezones

from babel.dates import get_timezone_location

from koridor.core.schemas import ApiModel, Language

TIME_ZONE_NAMES = available_timezones()


class TimeZoneRead(ApiModel):
    name: str
    city: str


@cache
def list_geographic_time_zones(language: Language) -> list[TimeZoneRead]:
    """List `zone.tab`, which omits aliases and fixed offsets such as US/Eastern and Etc/GMT+3."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    zones = [ZoneInfo(line.split("\t")[2]) for line in lines if not line.startswith("#")]
    return [
        TimeZoneRead(name=zone.key, city=get_timezone_location(zone, language, return_city=True))
        for zone in zones
    ]


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/Istanbul")
    return name
