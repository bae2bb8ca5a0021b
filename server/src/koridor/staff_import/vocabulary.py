"""The headers and role names that a file may use, in Turkish and English."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar

from koridor.core.actor import Role
from koridor.staff_import.schemas import StaffImportColumn as Column

ValueT = TypeVar("ValueT")

DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]")

COLUMN_ALIASES = {
    Column.FULL_NAME: "ad soyad, adı soyadı, ad soyadı, ad ve soyad, adı ve soyadı, isim soyisim,"
    " isim soyad, personel adı soyadı, full name, name surname, name and surname",
    Column.FIRST_NAME: "ad, adı, isim, personel adı, çalışan adı, name, first name, given name,"
    " staff name, employee name",
    Column.LAST_NAME: "soyad, soyadı, soyisim, personel soyadı, çalışan soyadı, surname,"
    " last name, family name",
    Column.EMAIL: "e-posta, e-posta adresi, elektronik posta, mail, mail adresi, e-mail adresi,"
    " e-mail, e-mail address, work e-mail",
    Column.TITLE: "unvan, unvanı, görev, görevi, pozisyon, title, job title, position",
    Column.DEPARTMENT: "bölüm, bölümü, birim, birimi, departman, departmanı, department, unit",
    Column.PHONE: "telefon, telefonu, telefon no, telefon numarası, tel, tel no, cep, cep tel,"
    " cep telefonu, gsm, phone, phone number, telephone, mobile, mobile phone, mobile number",
    Column.ROLES: "rol, rolü, roller, yetki, role, roles",
    Column.ANNUAL_LEAVE_DAYS: "yıllık izin, yıllık izin (gün), yıllık izin günü,"
    " yıllık izin hakkı, annual leave, annual leave (days), leave days",
    Column.WEEKLY_HOURS: "haftalık saat, haftalık çalışma saati, haftalık mesai, weekly hours,"
    " hours per week",
}

ROLE_ALIASES = {
    Role.ADMIN: "yönetici, tesis yöneticisi, sistem yöneticisi, admin, administrator",
    Role.MANAGER: "bölüm yöneticisi, birim yöneticisi, bölüm sorumlusu, birim sorumlusu, manager,"
    " department manager",
    Role.STAFF: "personel, çalışan, staff, staff member, employee",
    Role.TECHNICIAN: "teknisyen, tekniker, technician",
}


def fold_text(text: str) -> str:
    """Remove case, diacritics and repeated spaces: "YOĞUN  BAKIM" gives "yogun bakim"."""
    decomposed_text = unicodedata.normalize("NFKD", " ".join(text.split()).replace("ı", "i"))
    return DIACRITIC_PATTERN.sub("", decomposed_text).lower()


def get_lookup_key(text: str) -> str:
    return NON_ALPHANUMERIC_PATTERN.sub("", fold_text(text))


def index_aliases(aliases: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {
        get_lookup_key(alias): value
        for value, alias_list in aliases.items()
        for alias in alias_list.split(",")
    }


COLUMNS_BY_KEY = index_aliases(COLUMN_ALIASES)
ROLES_BY_KEY = index_aliases(ROLE_ALIASES)
