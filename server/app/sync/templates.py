from sqlalchemy import and_, func, select
from sqlmodel import Session, col

from app.employees.models import Employee, FaceTemplate
from app.sites.models import Site
from app.sync.kiosk_data import IS_ACTIVE_EMPLOYEE
from app.sync.page_reader import PageReader
from app.sync.schemas import TemplatePage

# 1.25 MB, or 5 s at 2 Mbit/s. A page of kiosk data can share the link within the 10 s timeout.
PAGE_SIZE = 150

# Encoding in SQL keeps the work off the interpreter. `encode` breaks lines every 76 characters.
ENCODED_VECTOR = func.replace(func.encode(FaceTemplate.vector, "base64"), "\n", "")
# Ordered, so that an unchanged employee has the same bytes in every response.
JOINED_VECTORS = (
    select(func.string_agg(ENCODED_VECTOR, " ").aggregate_order_by(col(FaceTemplate.id)))
    .where(col(FaceTemplate.employee_id) == Employee.id)
    .scalar_subquery()
)


def read_template_page(session: Session, site: Site, cursor: str | None) -> TemplatePage:
    reader = PageReader(session, cursor)
    statement = select(col(Employee.id), col(Employee.model_id), JOINED_VECTORS)
    rows, removed_ids = reader.read_collection(
        "employees",
        statement.where(col(Employee.site_id) == site.id),
        is_current=and_(IS_ACTIVE_EMPLOYEE, col(Employee.model_id).is_not(None)),
        is_changed=reader.build_change_filter(col(Employee.change_txid)),
        limit=PAGE_SIZE,
    )
    items = [
        {
            "employee_id": employee_id,
            "model_id": model_id,
            "templates": vectors.split(" ") if vectors else [],
        }
        for employee_id, model_id, vectors, _is_current in rows
    ]
    items += [
        {"employee_id": employee_id, "model_id": None, "templates": []}
        for employee_id in removed_ids
    ]
    return TemplatePage.model_validate({"items": items, **dict(reader.finish_page())})
