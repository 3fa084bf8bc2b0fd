from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import Session, SQLModel, col, literal, update

from app.audit.models import AuditAction, AuditEntry
from app.audit.schemas import AuditChange
from app.users.models import AppUser


def apply_changes(
    row: SQLModel, values: Mapping[str, object], *, personal_fields: Sequence[str] = ()
) -> list[AuditChange]:
    """Assign `values` to `row` and describe those that differ.

    The values of `personal_fields` and of hashes are omitted, so the log never holds them.
    """
    changes = []
    for field, new_value in values.items():
        old_value = getattr(row, field)
        if new_value == old_value:
            continue
        setattr(row, field, new_value)
        is_hidden = field in personal_fields or field.endswith("_hash")
        changes.append(
            AuditChange(
                field=to_camel(field),
                old_value=None if is_hidden else to_jsonable_python(old_value),
                new_value=None if is_hidden else to_jsonable_python(new_value),
            )
        )
    return changes


def record_audit_entry(
    session: Session,
    actor: AppUser,
    action: AuditAction,
    now: datetime,
    *,
    site_id: UUID | None = None,
    subject_id: UUID | None = None,
    subject_name: str | None = None,
    changes: Sequence[AuditChange] = (),
    details: Mapping[str, object] | None = None,
) -> None:
    """Add an entry. `details` maps camelCase keys to scalars; free text belongs under `note`."""
    session.add(
        AuditEntry(
            organisation_id=actor.organisation_id,
            site_id=site_id,
            actor_id=actor.id,
            action=action,
            at=now,
            subject_id=subject_id,
            subject_name=subject_name,
            changes=[change.model_dump(by_alias=True) for change in changes],
            details=to_jsonable_python(details or {}),
        )
    )


def erase_audit_subject(session: Session, subject_id: UUID) -> None:
    """Erase the subject's name, and the notes that may repeat it, from every entry."""
    session.exec(
        update(AuditEntry)
        .where(col(AuditEntry.subject_id) == subject_id)
        .values(subject_name=None, details=col(AuditEntry.details).op("-")(literal("note")))
    )
