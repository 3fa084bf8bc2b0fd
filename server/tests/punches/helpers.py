from datetime import datetime
from uuid import uuid4


def parse_time(text):
    """Parse an ISO time; without an offset it is UTC, the default site's zone in winter."""
    return datetime.fromisoformat(text if "+" in text else f"{text}Z")


def build_punch(employee, kind, at, **overrides):
    instant = parse_time(at) if isinstance(at, str) else at
    return {
        "id": str(uuid4()),
        "employeeId": str(employee.id),
        "kind": kind,
        "method": "pin",
        "at": instant.isoformat(),
    } | overrides


def submit_punches(terminal_client, *punches):
    """Return each punch's rejection code, or its status when it was not rejected."""
    response = terminal_client.post("/punches/batch", json={"punches": punches})
    assert response.status_code == 200, response.text
    results = response.json()["results"]
    assert [result["id"] for result in results] == [punch["id"] for punch in punches]
    return [result["code"] or result["status"] for result in results]


def create_shift(factory, employee, clock_in, clock_out, **overrides):
    return [
        factory.create_punch(employee, kind, parse_time(at), **overrides)
        for kind, at in [("in", clock_in), ("out", clock_out)]
        if at is not None
    ]


def get_json(client, path, site, **parameters):
    response = client.get(path, params={"siteId": site.id, **parameters})
    assert response.status_code == 200, response.text
    return response.json()


def list_punches(admin_client, site, date):
    return get_json(admin_client, "/punches", site, date=date)["items"]


def list_timesheets(admin_client, site, start_date, end_date, **parameters):
    parameters |= {"startDate": start_date, "endDate": end_date}
    return get_json(admin_client, "/timesheets", site, **parameters)["items"]
