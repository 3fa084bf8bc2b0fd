"""The employees who can receive visitors."""

from uuid import UUID

from sqlmodel import Session

from app.core.errors import ConflictError, NotFoundError
from app.employees.models import Employee


def get_host(session: Session, site_id: UUID, employee_id: UUID) -> Employee:
    """Return the site's employee, also one who has been removed."""
    host = session.get(Employee, employee_id)
    if host is None or host.site_id != site_id:
        detail = f"hostEmployeeId {employee_id} is not an employee of site {site_id}"
        raise NotFoundError("hostNotFound", detail, "hostEmployeeId")
    return host


def is_host_available(host: Employee) -> bool:
    return host.active and host.deleted_at is None


def require_available_host(host: Employee) -> None:
    if not is_host_available(host):
        detail = f"hostEmployeeId {host.id} is a removed or inactive employee"
        raise ConflictError("hostRemoved", detail, "hostEmployeeId")
