from collections.abc import Sequence
from datetime import datetime
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

import bcrypt
import numpy as np
from PIL import Image

from app.core.face_vectors import VECTOR_DIMENSION, VECTOR_DTYPE

MODEL_ID = "sample-model"
PASSWORD = "correct horse battery"
PIN_HASH = bcrypt.hashpw(b"123456", bcrypt.gensalt(6)).decode()


def create_vector(seed: int | Sequence[int] = 0) -> bytes:
    """Return a unit vector. Those of different seeds are nearly orthogonal."""
    components = np.random.default_rng(seed).standard_normal(VECTOR_DIMENSION)
    components /= np.linalg.norm(components)
    return components.astype(VECTOR_DTYPE).tobytes()


def create_jpeg(width: int = 64, height: int = 48) -> bytes:
    output = BytesIO()
    Image.radial_gradient("L").resize((width, height)).convert("RGB").save(output, "JPEG")
    return output.getvalue()


def build_punch(employee_id: UUID | str, at: datetime) -> dict[str, Any]:
    """Return an item of `POST /punches/batch`."""
    return {
        "id": str(uuid4()),
        "employeeId": str(employee_id),
        "kind": "in",
        "method": "face",
        "score": 0.9,
        "at": at.isoformat(),
    }


def build_visit(host_id: UUID | str, at: datetime, **visitor_fields: str) -> dict[str, Any]:
    """Return the body of `POST /visits`."""
    return {
        "id": str(uuid4()),
        "visitor": {"name": "Vera Visitor", "company": "Northwind"} | visitor_fields,
        "hostEmployeeId": str(host_id),
        "purpose": "Meeting",
        "checkInAt": at.isoformat(),
        "agreementAcceptedAt": at.isoformat(),
    }
