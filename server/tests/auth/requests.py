from harness.samples import PASSWORD


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_current_user(client, tokens):
    return client.get("/users/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
