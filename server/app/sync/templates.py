from sqlalchemy import LargeBinary, and_, func, select
from sqlmodel import Session, col

from app.core.face_vectors import VECTOR_BYTES, encode_face_vector
from app.employees.models import Employee, FaceTemplate
from app.sites.models import Site
from app.sync.kiosk_data import IS_ACTIVE_EMPLOYEE
from app.sync.page_reader import PageReader
from app.sync.schemas import EmployeeTemplates, TemplatePage

# 1.25 MB, or 5 s at 2 Mbit/s. A page of kiosk data can share the link within the 10 s timeout.
PAGE_SIZE = 150

# One value per employee is several times faster to fetch than one row per template.
CONCATENATED_VECTORS = (
    select(func.string_agg(FaceTemplate.vector, b"", type_=LargeBinary))
    .where(col(FaceTemplate.employee_id) == Employee.id)
    .scalar_subquery()
)


def _split_vectors(vectors: bytes) -> list[str]:
    """Sorted, so that an unchanged employee has the same bytes in every response."""
    offsets = range(0, len(vectors), VECTOR_BYTES)
    return sorted(encode_face_vector(vectors[offset : offset + VECTOR_BYTES]) for offset in offsets)


def read_template_page(session: Session, site: Site, cursor: str | None) -> TemplatePage:
    reader = PageReader(session, cursor)
    statement = select(
        col(Employee.id), col(Employee.model_id), CONCATENATED_VECTORS.label("vectors")
    )
    rows, removed_ids = reader.read_collection(
        "employees",
        statement.where(col(Employee.site_id) == site.id),
        is_current=and_(IS_ACTIVE_EMPLOYEE, col(Employee.model_id).is_not(None)),
        is_changed=reader.build_change_filter(col(Employee.change_txid)),
        limit=PAGE_SIZE,
    )
    items = [
        EmployeeTemplates(
            employee_id=row.id, model_id=row.model_id, templates=_split_vectors(row.vectors or b"")
        )
        for row in rows
    ]
    items += [
        EmployeeTemplates(employee_id=employee_id, model_id=None, templates=[])
        for employee_id in removed_ids
    ]
    return TemplatePage(items=items, **dict(reader.finish_page()))
