"""The duplicate check of enrolment. It runs here so that no admin's phone holds templates."""

from collections.abc import Iterable
from typing import Any, cast
from uuid import UUID

import numpy as np
import psycopg
from numpy.typing import NDArray
from sqlmodel import Session

from app.core.face_vectors import VECTOR_DIMENSION, VECTOR_DTYPE
from app.employees.models import Employee
from app.employees.schemas import FaceMatchRequest
from app.sites.models import Site

BATCH_SIZE = 500
# Inactive employees are included, because they can be activated again.
TEMPLATE_QUERY = """
    SELECT face_templates.employee_id, face_templates.vector
    FROM face_templates JOIN employees ON employees.id = face_templates.employee_id
    WHERE employees.site_id = %s AND employees.model_id = %s AND employees.id IS DISTINCT FROM %s
"""


def find_matching_employee(
    session: Session, site: Site, request: FaceMatchRequest
) -> Employee | None:
    """Return the employee with the highest cosine similarity at or above the site's threshold."""
    probes = decode_unit_vectors(request.templates)
    best_score = site.match_threshold
    best_employee_id: UUID | None = None
    # SQLAlchemy uses the text protocol, which sends each vector as hexadecimal.
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor("templates", binary=True) as cursor:
        cursor.execute(TEMPLATE_QUERY, (site.id, request.model_id, request.excluded_employee_id))
        while rows := cursor.fetchmany(BATCH_SIZE):
            employee_ids, vectors = zip(*rows, strict=True)
            scores = np.einsum("td,pd->tp", decode_unit_vectors(vectors), probes).max(axis=1)
            index = int(scores.argmax())
            if scores[index] >= best_score:
                best_score, best_employee_id = scores[index], employee_ids[index]
    return session.get(Employee, best_employee_id) if best_employee_id else None


def decode_unit_vectors(vectors: Iterable[bytes]) -> NDArray[np.float64]:
    components = np.frombuffer(b"".join(vectors), VECTOR_DTYPE)
    # The square of a finite float32 can overflow float32, but not float64.
    matrix = components.reshape(-1, VECTOR_DIMENSION).astype(np.float64)
    matrix /= np.sqrt(np.einsum("td,td->t", matrix, matrix))[:, np.newaxis]
    return matrix
