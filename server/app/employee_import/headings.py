"""The column headings that staff lists use."""

import unicodedata
from enum import Enum, auto
from itertools import product


class Heading(Enum):
    EMPLOYEE_NUMBER = auto()
    PAYROLL_NUMBER = auto()
    UNQUALIFIED_ID = auto()
    UNQUALIFIED_NUMBER = auto()
    FULL_NAME = auto()
    UNQUALIFIED_NAME = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    SECOND_LAST_NAME = auto()
    DEPARTMENT = auto()
    TEAM = auto()
    DIVISION = auto()
    WORK_EMAIL = auto()
    EMAIL = auto()


def combine_words(*word_lists: list[str]) -> list[str]:
    return [" ".join(words) for words in product(*word_lists)]


EMPLOYEE_WORDS = ["employee", "emp", "ee", "staff", "personnel", "worker", "person", "associate"]
NUMBER_WORDS = ["number", "no", "nr", "num", "id", "code", "ref"]
EMAIL_WORDS = ["email", "email address", "email id", "mail", "mail id"]

# fmt: off
SPELLINGS = {
    Heading.EMPLOYEE_NUMBER: [
        *combine_words(EMPLOYEE_WORDS, NUMBER_WORDS),
        *combine_words(["número", "nº", "núm", "id", "código"], ["de empleado", "empleado"]),
        "legajo", "Personalnummer", "Pers.-Nr.", "matricule",
        *combine_words(["कर्मचारी"], ["संख्या", "नंबर", "आईडी", "कोड"]),
        *combine_words(["কর্মী", "কর্মচারী"], ["নম্বর", "আইডি"]),
    ],
    Heading.PAYROLL_NUMBER: combine_words(["payroll", "badge", "clock", "user"], NUMBER_WORDS),
    Heading.UNQUALIFIED_ID: ["id", "id number", "id no", "code", "código"],
    Heading.UNQUALIFIED_NUMBER: ["number", "no", "nr", "número", "Nummer"],
    Heading.FULL_NAME: [
        *combine_words(EMPLOYEE_WORDS, ["name", "full name"]),
        "full name", "employee", "name of employee", "staff member", "name and surname",
        "nombre completo", "nombre y apellidos", "empleado", "nom complet",
        "पूरा नाम", "कर्मचारी का नाम", "পুরো নাম", "কর্মীর নাম",
    ],
    Heading.UNQUALIFIED_NAME: ["name", "nombre", "nombres", "nom", "नाम", "নাম"],
    Heading.FIRST_NAME: [
        *combine_words(["", "legal", "employee"], ["first name", "given name"]),
        "first", "first names", "given names", "forename", "forenames", "fname",
        "Vorname", "prénom",
    ],
    Heading.MIDDLE_NAME: ["middle name", "middle names"],
    Heading.LAST_NAME: [
        *combine_words(["", "legal", "employee"], ["last name", "family name", "surname"]),
        "last", "lname", "apellido", "apellidos", "primer apellido", "apellido paterno",
        "Nachname", "nom de famille",
    ],
    Heading.SECOND_LAST_NAME: ["segundo apellido", "apellido materno"],
    Heading.DEPARTMENT: [
        *combine_words(["department", "dept"], ["", "name"]),
        "departamento", "Abteilung", "département", "विभाग", "বিভাগ",
    ],
    Heading.TEAM: ["team"],
    Heading.DIVISION: ["division"],
    Heading.WORK_EMAIL: [
        *combine_words(["work", "business", "company", "office", "official"], EMAIL_WORDS),
        "email (work)",
    ],
    Heading.EMAIL: [
        *combine_words(["", "employee", "staff"], EMAIL_WORDS),
        "correo", "correo electrónico", "E-Mail-Adresse", "courriel", "ईमेल", "ইমেইল", "ইমেল",
    ],
}
# fmt: on


def normalize_heading(text: str) -> str:
    """Drops case, accents, spaces and punctuation: "E-Mail" equals "email"; "#" equals "No."."""
    decomposed_text = unicodedata.normalize("NFKD", text.replace("#", "no")).casefold()
    return "".join(filter(str.isalnum, decomposed_text))


HEADINGS_BY_SPELLING = {
    normalize_heading(spelling): heading
    for heading, spellings in SPELLINGS.items()
    for spelling in spellings
}


def identify_heading(text: str) -> Heading | None:
    return HEADINGS_BY_SPELLING.get(normalize_heading(text))
