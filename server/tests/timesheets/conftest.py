import pytest

from app.punches.models import PunchMethod
from tests.punches.helpers import create_shift


@pytest.fixture
def workforce(factory, site):
    """Amara and Ben work in Design; Chen has no department. Ben forgot a clock-out."""
    amara = factory.create_employee(site, number="0042", name="Amara", department="Design")
    ben = factory.create_employee(site, number="42", name="Ben", department="Design")
    chen = factory.create_employee(site, number="7", name="Chen")
    create_shift(factory, amara, "2026-02-02T09:00:45", "2026-02-02T17:20:10")
    create_shift(factory, amara, "2026-02-04T09:00", "2026-02-04T13:00", method=PunchMethod.ADMIN)
    create_shift(factory, ben, "2026-02-02T09:00", None)
    create_shift(factory, chen, "2026-02-02T10:00", "2026-02-02T11:10")
    return {"Amara": amara, "Ben": ben, "Chen": chen}
