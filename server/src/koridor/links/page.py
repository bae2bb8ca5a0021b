"""The page that hands an https link to the app. It reads no record and needs no sign-in."""

from base64 import b64encode
from hashlib import sha256
from html import escape
from urllib.parse import quote

from koridor.core.links import APP_URL_PREFIX
from koridor.core.schemas import Language
from koridor.core.settings import Settings
from koridor.core.translation import Translation

TITLE = Translation("Koridor’da açın", "Open in Koridor")
MESSAGE = Translation(
    "Bu bağlantı, telefonunuzdaki Koridor uygulamasında açılır.",
    "This link opens in the Koridor app on your phone.",
)
BUTTON = Translation("Uygulamayı aç", "Open the app")
DOWNLOAD_HEADING = Translation("Uygulama yüklü değil mi?", "Don’t have the app?")
NO_DOWNLOAD_URL_TEXT = Translation(
    "Nereden yükleyeceğinizi yöneticinize sorun.", "Ask your admin where to get it."
)

STYLE = """
:root { color-scheme: light dark; --ground: #f4f5f7; --card: #fff; --ink: #18181b; --soft: #52525b }
@media (prefers-color-scheme: dark) {
  :root { --ground: #09090b; --card: #18181b; --ink: #fafafa; --soft: #a1a1aa }
}
body { margin: 0; min-height: 100vh; display: grid; place-items: center;
  background: var(--ground); color: var(--ink); font: 16px/1.5 system-ui, sans-serif }
main { margin: 20px; padding: 32px 24px; max-width: 340px; border-radius: 24px;
  background: var(--card); text-align: center }
h1 { margin: 0; font-size: 24px }
p { color: var(--soft) }
a { display: inline-block; padding: 10px; color: inherit }
#open { display: block; margin: 24px 0; padding: 14px; border-radius: 16px;
  background: #dbee69; color: #18181b; font-weight: 700; text-decoration: none }
"""
# A browser does not send the fragment to the server.
SCRIPT = """
const link = document.getElementById("open");
link.href += location.hash;
if (/Android|iPhone|iPad/.test(navigator.userAgent)) location.href = link.href;
"""
PAGE = """<!doctype html>
<html lang="{language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{title}</title>
<style>{style}</style>
<main>
<h1>{title}</h1>
<p>{message}</p>
<a id="open" href="{app_url}">{button}</a>
<p>{download_heading}<br>{downloads}</p>
</main>
<script>{script}</script>
</html>
"""


def format_source_hash(source: str) -> str:
    return f"'sha256-{b64encode(sha256(source.encode()).digest()).decode()}'"


RESPONSE_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; frame-ancestors 'none'; style-src {format_source_hash(STYLE)};"
        f" script-src {format_source_hash(SCRIPT)}"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def choose_language(accept_language: str) -> Language:
    is_turkish = not accept_language or accept_language.lower().startswith("tr")
    return Language.TURKISH if is_turkish else Language.ENGLISH


def render_open_page(settings: Settings, *, path: str, query: str, language: Language) -> str:
    app_url = APP_URL_PREFIX + quote(path) + (f"?{query}" if query else "")
    download_urls = {"Android": settings.android_app_url, "iPhone": settings.ios_app_url}
    downloads = " ".join(
        f'<a href="{escape(str(url))}">{name}</a>' for name, url in download_urls.items() if url
    )
    return PAGE.format(
        language=language.value,
        title=TITLE.get_text(language),
        message=MESSAGE.get_text(language),
        button=BUTTON.get_text(language),
        download_heading=DOWNLOAD_HEADING.get_text(language),
        downloads=downloads or NO_DOWNLOAD_URL_TEXT.get_text(language),
        app_url=escape(app_url),
        style=STYLE,
        script=SCRIPT,
    )
