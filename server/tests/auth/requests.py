from harness.samples import PASSWORD
from harness.site_driver import build_auth_headers


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_current_user(client, tokens):
    return client.get("/users/me", headers=build_auth_headers(tokens["accessToken"]))
