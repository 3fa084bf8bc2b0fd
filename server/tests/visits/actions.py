from app.core.face_vectors import encode_face_vector
from harness.samples import MODEL_ID, create_vector

FACE = {"faceVector": encode_face_vector(create_vector()), "modelId": MODEL_ID}


def verify_visit(client, visit, id_last4="7K2Q"):
    body = {"idType": "passport", "idLast4": id_last4}
    return client.post(f"/visits/{visit['id']}/verify", json=body)


def reject_visit(client, visit, reason="No ID"):
    return client.post(f"/visits/{visit['id']}/reject", json={"reason": reason})


def check_out_visit(client, visit, check_out_at=None):
    body = {"checkOutAt": check_out_at} if check_out_at else None
    return client.post(f"/visits/{visit['id']}/checkout", json=body)


def cancel_invitation(client, invitation):
    return client.post(f"/invitations/{invitation['id']}/cancel")


def dump_database(runtime):
    """Return every row of every table as text."""
    with runtime.engine.connect() as connection:
        query = "SELECT schema_to_xml('public', true, false, '')::text"
        return connection.exec_driver_sql(query).scalar_one()
