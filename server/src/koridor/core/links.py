from koridor.core.settings import Settings

APP_URL_PREFIX = "koridor://"


def get_public_origin(settings: Settings) -> str | None:
    return str(settings.public_url).rstrip("/") if settings.public_url else None


def build_open_url(settings: Settings, path: str) -> str:
    """Return a link to the app's screen at `path`, which may have a query and a fragment.

    Without PUBLIC_URL the link uses the app's scheme, which many mail clients do not open.
    """
    origin = get_public_origin(settings)
    return f"{origin}/open/{path}" if origin else f"{APP_URL_PREFIX}{path}"
