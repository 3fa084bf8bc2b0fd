"""Removes a deleted employee's name from the notes of punch corrections."""

import re
from dataclasses import dataclass

from sqlalchemy import Text, Uuid, column, func, or_, values
from sqlmodel import Session, col, select, update

from app.audit.models import AuditEntry
from app.core.search import build_search_filter, build_search_text
from app.employees.models import Employee
from app.punches.models import Punch, PunchCorrection

REDACTION_MARK = "[…]"
# Not \w, which would split a word at each Indic vowel sign.
WORD_PATTERN = re.compile(r"[^\s.,;:!?()/\"“”'‘’।–—-]+")


def extract_words(text: str | None) -> list[str]:
    return [build_search_text(word) for word in WORD_PATTERN.findall(text or "")]


@dataclass(frozen=True)
class NameRedactor:
    name_words: list[str]
    colleague_words: set[str]

    def redact_note(self, note: str) -> str:
        folded_note = build_search_text(note)
        if not any(word in folded_note for word in self.name_words):
            return note
        has_full_name = f" {' '.join(self.name_words)} " in f" {' '.join(extract_words(note))} "

        def redact_word(match: re.Match[str]) -> str:
            word = build_search_text(match[0])
            # Alone, "will" is an ordinary word, and "Will" may be a colleague.
            is_ambiguous = match[0].islower() or len(word) == 1 or word in self.colleague_words
            is_name = word in self.name_words and (has_full_name or not is_ambiguous)
            return REDACTION_MARK if is_name else match[0]

        return WORD_PATTERN.sub(redact_word, note)


def erase_own_notes(session: Session, employee: Employee) -> None:
    """Erase the whole text, which may hold a nickname, an earlier name or a private reason."""
    is_own_punch = col(Punch.employee_id) == employee.id
    session.exec(
        update(PunchCorrection)
        .where(col(PunchCorrection.punch_id) == Punch.id, is_own_punch)
        .values(note=REDACTION_MARK)
    )
    session.exec(
        update(Punch).where(is_own_punch, col(Punch.note).is_not(None)).values(note=REDACTION_MARK)
    )


def redact_colleague_notes(session: Session, employee: Employee) -> None:
    """Replace `employee.name` in the notes on the site's other punches, and in their audit log."""
    redactor = _create_redactor(session, employee)
    corrections = session.exec(
        select(PunchCorrection.punch_id, Punch.employee_id, PunchCorrection.note)
        .join(Punch)
        .where(Punch.site_id == employee.site_id, Punch.employee_id != employee.id)
    ).all()
    new_notes = {note: redactor.redact_note(note) for note in {note for _, _, note in corrections}}
    rows = [
        (punch_id, employee_id, note, new_notes[note])
        for punch_id, employee_id, note in corrections
        if new_notes[note] != note
    ]
    if not rows:
        return
    punch_id, employee_id, old_note, new_note = (
        values(
            column("punch_id", Uuid),
            column("employee_id", Uuid),
            column("old_note", Text),
            column("new_note", Text),
            name="redactions",
        )
        .data(rows)
        .columns
    )
    session.exec(
        update(Punch)
        .where(col(Punch.id) == punch_id, col(Punch.note) == old_note)
        .values(note=new_note)
    )
    session.exec(
        update(PunchCorrection)
        .where(col(PunchCorrection.punch_id) == punch_id, col(PunchCorrection.note) == old_note)
        .values(note=new_note)
    )
    details = col(AuditEntry.details)
    session.exec(
        update(AuditEntry)
        .where(col(AuditEntry.subject_id) == employee_id, details["note"].as_string() == old_note)
        .values(details=details.concat(func.jsonb_build_object("note", new_note)))
    )


def _create_redactor(session: Session, employee: Employee) -> NameRedactor:
    name_words = extract_words(employee.name)
    word_filters = (build_search_filter(col(Employee.search_text), word) for word in name_words)
    similar_names = session.exec(
        select(Employee.name).where(
            Employee.site_id == employee.site_id,
            Employee.id != employee.id,
            or_(False, *word_filters),
        )
    )
    return NameRedactor(name_words, set().union(*map(extract_words, similar_names)))
