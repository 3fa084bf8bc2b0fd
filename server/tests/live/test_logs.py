import re
import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from harness.route_examples import EXAMPLES, ID_LAST4, Example, send_example
from harness.samples import PASSWORD, PIN_HASH

SECRET_VALUE_PATTERN = re.compile(
    r'"(?:\w*[pP]assword|\w+Token|\w*[pP]inHash|idLast4|templates)":\s*\[?"([^"]+)"'
)
ROUTES_WITH_SECRETS = [
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /terminals",
    "POST /employees",
    "POST /visits/{id}/verify",
]


def test_server_log_holds_no_secret(site_driver, api_process, open_socket):
    secrets = {site_driver.admin_token, site_driver.terminal_token}

    def collect_secrets(response):
        traffic = response.request.content + response.read()
        secrets.update(SECRET_VALUE_PATTERN.findall(traffic.decode()))

    site_driver.client.event_hooks["response"].append(collect_secrets)
    for route in ROUTES_WITH_SECRETS:
        example = EXAMPLES[route](site_driver)
        invalid_body = {name: [value] for name, value in example.body.items()}
        for request in (Example(example.path_id, body=invalid_body), example):
            send_example(site_driver.client, route, request, site_driver.admin_token)
    open_socket({"token": site_driver.terminal_token})

    log = api_process.log_path.read_text()
    assert "POST /employees" in log
    assert {PASSWORD, PIN_HASH, ID_LAST4} <= secrets
    assert [secret for secret in secrets if secret[:20] in log] == []


def test_traceback_of_a_database_error_omits_the_row(factory, site):
    with pytest.raises(IntegrityError, match="violates not-null constraint") as error:
        factory.create_employee(site, number=None)

    assert PIN_HASH[:20] not in "".join(traceback.format_exception(error.value))
