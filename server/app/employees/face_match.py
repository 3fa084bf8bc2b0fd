"""The duplicate check of enrolment. It runs here so that no admin's phone holds templates."""

from collections.abc import Generator, Iterable
from contextlib import closing
from itertools import islice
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
    SELECT face_templates.employee_id::text, face_templates.vector
    FROM face_templates JOIN employees ON employees.id = face_templates.employee_id
    WHERE employees.site_id = %s AND employees.model_id = %s AND employees.id IS DISTINCT FROM %s
"""


def find_matching_employee(
    session: Session, site: Site, request: FaceMatchRequest
) -> Employee | None:
    """Return the employee with the highest cosine similarity at or above the site's threshold."""
    best_score = site.match_threshold
    best_employee_id: str | None = None
    with closing(stream_templates(session, site.id, request)) as row_stream:
        while rows := list(islice(row_stream, BATCH_SIZE)):
            employee_ids, vectors = zip(*rows, strict=True)
            scores = compute_best_scores(vectors, request.templates)
            index = int(scores.argmax())
            if scores[index] >= best_score:
                best_score, best_employee_id = scores[index], employee_ids[index]
    return session.get(Employee, UUID(best_employee_id)) if best_employee_id else None


def stream_templates(
    session: Session, site_id: UUID, request: FaceMatchRequest
) -> Generator[tuple[str, bytes], None, None]:
    # SQLAlchemy uses the text protocol, which sends each vector as hexadecimal.
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    parameters = (site_id, request.model_id, request.excluded_employee_id)
    with connection.cursor(binary=True) as cursor:
        yield from cursor.stream(TEMPLATE_QUERY, parameters, size=BATCH_SIZE)


def compute_best_scores(vectors: Iterable[bytes], probes: Iterable[bytes]) -> NDArray[np.float32]:
    """Return the highest cosine similarity of each of `vectors` to any of `probes`."""
    matrix, probe_matrix = (
        np.frombuffer(b"".join(group), VECTOR_DTYPE).reshape(-1, VECTOR_DIMENSION)
        for group in (vectors, probes)
    )
    # A norm can overflow or underflow float32. Such a vector scores 0 and hides no other match.
    with np.errstate(all="ignore"):
        squared_norms = np.outer(np.vecdot(matrix, matrix), np.vecdot(probe_matrix, probe_matrix))
        scores = np.vecdot(matrix[:, np.newaxis], probe_matrix) / np.sqrt(squared_norms)
    best_scores: NDArray[np.float32] = np.nan_to_num(scores, posinf=0).max(axis=1)
    return best_scores
