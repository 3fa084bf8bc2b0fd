from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Subquery, Text, func, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import Session, col

from app.employees.models import Employee
from app.roll_calls.schemas import PresentPerson
from app.sites.models import Site
from app.terminals.models import Terminal
from app.users.models import AppUser
from app.visits.models import Visit, Visitor

PEOPLE_ADAPTER = TypeAdapter(list[PresentPerson])


def list_named_people(session: Session, site: Site, entries: Subquery) -> list[PresentPerson]:
    """Join names to `entries`. Their ids can come from a client, so each join checks the site."""
    entry = entries.c
    host = aliased(Employee)
    people = (
        select(
            entry.person_id.label("id"),
            entry.kind,
            entry.status,
            func.coalesce(Employee.name, Visitor.name).label("name"),
            func.coalesce(Employee.department, Visitor.company).label("affiliation"),
            col(host.name).label("hostName"),
            col(Visitor.phone),
        )
        .select_from(entries)
        .outerjoin(Employee, (entry.person_id == Employee.id) & (col(Employee.site_id) == site.id))
        .outerjoin(Visit, (entry.person_id == Visit.id) & (col(Visit.site_id) == site.id))
        .outerjoin(Visitor, col(Visitor.id) == Visit.visitor_id)
        .outerjoin(host, col(host.id) == Visit.host_employee_id)
        .subquery()
    )
    # A stable order lets a device skip storing an unchanged list.
    json_array = func.json_agg(people.table_valued()).aggregate_order_by(people.c.id)
    return PEOPLE_ADAPTER.validate_json(session.scalar(select(json_array.cast(Text))) or "[]")


def load_actor_names(session: Session, site: Site) -> dict[UUID, str]:
    """Return the names of the users and terminals that can have taken part, by id."""
    users = select(col(AppUser.id), col(AppUser.name))
    terminals = select(col(Terminal.id), col(Terminal.label))
    statement = union_all(
        users.where(col(AppUser.organisation_id) == site.organisation_id),
        terminals.where(col(Terminal.site_id) == site.id),
    )
    return {row.id: row.name for row in session.connection().execute(statement)}
