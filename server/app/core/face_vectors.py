import base64
from typing import Annotated

import numpy as np
from pydantic import PlainValidator, WithJsonSchema

VECTOR_DIMENSION = 512
VECTOR_DTYPE = np.dtype("<f4")
VECTOR_BYTES = VECTOR_DIMENSION * VECTOR_DTYPE.itemsize


def encode_face_vector(vector: bytes) -> str:
    return base64.b64encode(vector).decode()


def decode_face_vector(value: object) -> bytes:
    if not isinstance(value, str):
        raise ValueError("expected a base64 string")
    vector = base64.b64decode(value, validate=True)
    if len(vector) != VECTOR_BYTES:
        raise ValueError(
            f"expected {VECTOR_DIMENSION} float32 values ({VECTOR_BYTES} bytes), "
            f"got {len(vector)} bytes"
        )
    components = np.frombuffer(vector, VECTOR_DTYPE)
    if not np.isfinite(components).all():
        raise ValueError("every component must be finite")
    if not components.any():
        raise ValueError("the zero vector has no cosine similarity")
    return vector


# Base64 in a request, and bytes once validated.
FaceVector = Annotated[
    bytes,
    PlainValidator(decode_face_vector),
    WithJsonSchema({"type": "string", "description": "Base64 of 512 little-endian float32 values"}),
]
