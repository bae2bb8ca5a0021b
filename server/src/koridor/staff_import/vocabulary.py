"""The headers and names that a file may use, in Turkish and English, from the most preferred."""

from collections.abc import Mapping
from typing import TypeVar

from koridor.core.actor import Role
from koridor.directory.models import EmploymentType
from koridor.spreadsheets.headers import get_lookup_key
from koridor.staff_import.schemas import StaffImportColumn as Column

ValueT = TypeVar("ValueT")

COLUMN_ALIASES = {
    Column.FULL_NAME: "ad soyad, adı soyadı, ad soyadı, ad ve soyad, adı ve soyadı, isim soyisim,"
    " isim soyad, personel adı soyadı, çalışan adı soyadı, full name, name surname,"
    " name and surname",
    Column.FIRST_NAME: "ad, adı, isim, personel adı, çalışan adı, name, first name, given name,"
    " staff name, employee name",
    Column.LAST_NAME: "soyad, soyadı, soyisim, personel soyadı, çalışan soyadı, surname,"
    " last name, family name",
    Column.EMAIL: "kurumsal e-posta, work e-mail, e-posta, e-posta adresi, elektronik posta, mail,"
    " mail adresi, e-mail adresi, e-mail, e-mail address",
    Column.TITLE: "unvan, unvanı, görev unvanı, görev, görevi, pozisyon,"
    " title, job title, position",
    Column.DEPARTMENT: "birim, birimi, görev yeri, bölüm, bölümü, departman, departmanı, servis,"
    " servisi, department, unit",
    Column.PHONE: "cep telefonu, cep tel, cep no, cep, gsm, mobile, mobile phone, mobile number,"
    " telefon, telefonu, telefon no, telefon numarası, tel, tel no, phone, phone number, telephone",
    Column.ROLES: "rol, rolü, roller, yetki, role, roles",
    Column.STAFF_NUMBER: "sicil no, sicil numarası, sicil, kurum sicil no, personel no,"
    " staff number, staff no, employee number",
    Column.EMPLOYMENT_TYPE: "istihdam türü, istihdam şekli, istihdam, statü, statüsü,"
    " employment type, employment",
    Column.START_DATE: "işe başlama tarihi, işe giriş tarihi, göreve başlama tarihi,"
    " başlama tarihi, işe giriş, start date, hire date",
    Column.ANNUAL_LEAVE_DAYS: "yıllık izin, yıllık izin (gün), yıllık izin günü,"
    " yıllık izin hakkı, annual leave, annual leave (days), leave days",
    Column.OPENING_LEAVE_DAYS: "açılış bakiyesi, açılış izin bakiyesi, kalan izin,"
    " kalan yıllık izin, izin bakiyesi, yıllık izin bakiyesi, opening balance,"
    " opening leave balance, leave balance, annual leave balance",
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
EMPLOYMENT_ALIASES = {
    EmploymentType.CIVIL_SERVANT: "memur, devlet memuru, 657, civil servant",
    EmploymentType.WORKER: "işçi, sürekli işçi, 4857, 4/D, worker",
}


def index_aliases(aliases: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {
        get_lookup_key(alias): value
        for value, alias_list in aliases.items()
        for alias in alias_list.split(",")
    }


ROLES_BY_KEY = index_aliases(ROLE_ALIASES)
EMPLOYMENT_TYPES_BY_KEY = index_aliases(EMPLOYMENT_ALIASES)
