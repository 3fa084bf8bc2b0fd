from app.core.face_vectors import encode_face_vector
from harness.samples import MODEL_ID, PIN_HASH, create_vector

CONSENT_AT = "2026-03-02T08:55:00Z"
VECTORS = [create_vector([99, index]) for index in range(3)]
TEMPLATES = [encode_face_vector(vector) for vector in VECTORS]
FACE_FIELDS = {"templates": TEMPLATES, "modelId": MODEL_ID}


def post_employee(client, site, **overrides):
    body = {
        "siteId": str(site.id),
        "number": "0042",
        "name": "Amara Okafor",
        "pinHash": PIN_HASH,
        "consentAt": CONSENT_AT,
    }
    return client.post("/employees", json=body | FACE_FIELDS | overrides)


def patch_employee(client, employee, **body):
    return client.patch(f"/employees/{employee.id}", json=body)


def list_names(client, site, path="/employees", **parameters):
    response = client.get(path, params={"siteId": site.id, **parameters})
    return [item["name"] for item in response.json()["items"]]
