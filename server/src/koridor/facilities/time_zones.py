from zoneinfo import available_timezones

TIME_ZONE_NAMES = available_timezones()
# The other areas hold legacy aliases and fixed offsets, such as US/Eastern and Etc/GMT+3.
GEOGRAPHIC_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


def list_geographic_time_zones() -> list[str]:
    return sorted(name for name in TIME_ZONE_NAMES if name.startswith(GEOGRAPHIC_AREAS))


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/Istanbul")
    return name
