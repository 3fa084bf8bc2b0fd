from datetime import timedelta
from uuid import uuid4


def build_reference(employee):
    return {"id": str(employee.id), "kind": "employee"}


def get_statuses(presence_or_roll_call):
    return {person["name"]: person["status"] for person in presence_or_roll_call["people"]}


def get_safe_names(roll_call):
    safe_ids = {mark["personId"] for mark in roll_call["marks"]}
    return {person["name"] for person in roll_call["people"] if person["id"] in safe_ids}


def build_retraction(mark):
    return mark | {"isRetracted": True}


class Device:
    """A client with its own clock. `build_*` records a change offline; `send_update` uploads it."""

    def __init__(self, client, site, clock):
        self.client = client
        self.site = site
        self.clock = clock
        self.clock_offset = timedelta()

    def format_time(self):
        return (self.clock.now + self.clock_offset).isoformat()

    def build_start(self, **fields):
        return {"id": str(uuid4()), "startedAt": self.format_time()} | fields

    def build_mark(self, employee):
        return {
            "id": str(uuid4()),
            "person": build_reference(employee),
            "markedAt": self.format_time(),
            "isRetracted": False,
        }

    def put_update(self, start, **fields):
        body = start | {"siteId": str(self.site.id), "sentAt": self.format_time()} | fields
        return self.client.put(f"/roll-calls/{start['id']}", json=body)

    def send_update(self, start, **fields):
        self.put_update(start, **fields).raise_for_status()

    def start_roll_call(self, **fields):
        start = self.build_start()
        self.send_update(start, **fields)
        return start

    def end_roll_call(self, start):
        self.send_update(start, endedAt=self.format_time())

    def get_json(self, path, **params):
        return self.client.get(path, params=params).raise_for_status().json()

    def get_presence(self):
        return self.get_json(f"/sites/{self.site.id}/presence")

    def get_roll_call(self):
        return self.get_presence()["rollCall"]

    def get_marks(self):
        return self.get_json(f"/sites/{self.site.id}/roll-call-marks")

    def get_report(self, start):
        return self.get_json(f"/roll-calls/{start['id']}")

    def list_reports(self, **params):
        return self.get_json("/roll-calls", siteId=self.site.id, **params)
