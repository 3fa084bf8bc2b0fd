from functools import partial

from harness.samples import PASSWORD
from tests.auth.requests import log_in, refresh_tokens
from tests.helpers import get_refusal, run_concurrently


def create_user(client, email="bo@example.com"):
    body = {"name": "Bo", "email": email, "password": PASSWORD, "role": "receptionist"}
    return client.post("/users", json=body)


def list_names(client):
    return [user["name"] for user in client.get("/users").json()["items"]]


def test_created_user_logs_in_to_the_same_organisation(admin_client, anonymous_client, admin):
    create_user(admin_client)

    user = log_in(anonymous_client, "bo@example.com").json()["user"]

    assert (user["role"], user["organisationId"]) == ("receptionist", str(admin.organisation_id))


def test_duplicate_email_is_a_field_error(admin_client, receptionist):
    response = create_user(admin_client, receptionist.email)

    assert get_refusal(response) == (409, "emailTaken", "email")


def test_list_has_own_organisation_by_name(admin_client, receptionist, factory, site, other_site):
    factory.create_user(site, name="bo")
    factory.create_user(other_site)

    assert list_names(admin_client) == ["Ada Admin", "bo", "Rae Reception"]


def test_removal_ends_access_at_once(
    admin_client, anonymous_client, receptionist, receptionist_client
):
    tokens = log_in(anonymous_client, receptionist.email).json()

    admin_client.delete(f"/users/{receptionist.id}")

    assert receptionist_client.get("/users/me").status_code == 401
    assert refresh_tokens(anonymous_client, tokens).status_code == 401
    assert log_in(anonymous_client, receptionist.email).status_code == 401


def test_email_of_a_removed_user_can_be_reused(admin_client, receptionist):
    admin_client.delete(f"/users/{receptionist.id}")

    create_user(admin_client, receptionist.email)

    assert list_names(admin_client) == ["Ada Admin", "Bo"]


def test_last_admin_cannot_be_removed(admin_client, admin, receptionist):
    assert get_refusal(admin_client.delete(f"/users/{admin.id}")) == (409, "lastAdmin", None)


def test_last_admin_cannot_become_a_receptionist(admin_client, admin):
    response = admin_client.patch(f"/users/{admin.id}", json={"role": "receptionist"})

    assert get_refusal(response) == (409, "lastAdmin", None)


def test_admins_who_remove_each_other_concurrently_leave_one(create_client, factory):
    for _ in range(10):
        site = factory.create_site()
        first, second = factory.create_user(site), factory.create_user(site)

        responses = run_concurrently(
            partial(create_client(first).delete, f"/users/{second.id}"),
            partial(create_client(second).delete, f"/users/{first.id}"),
        )

        assert [response.status_code for response in responses].count(204) == 1


def test_role_change_applies_to_an_existing_token(admin_client, create_client, factory, site):
    second_admin = factory.create_user(site)
    second_client = create_client(second_admin)

    admin_client.patch(f"/users/{second_admin.id}", json={"role": "receptionist"})

    assert second_client.get("/users").status_code == 403
