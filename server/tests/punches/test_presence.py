import pytest

from app.punches.pairing import select_clocked_in_employee_ids
from tests.punches.helpers import create_shift, parse_time


@pytest.mark.parametrize(
    ("clock_in", "clock_out", "punch_values", "expected"),
    [
        pytest.param("2026-03-02T08:00", None, {}, True, id="in today"),
        pytest.param("2026-03-02T08:00", "2026-03-02T08:30", {}, False, id="clocked out"),
        pytest.param("2026-03-01T22:00", None, {}, False, id="in yesterday"),
        pytest.param("2026-03-01T22:00", None, {"is_overnight": True}, True, id="night shift"),
        pytest.param("2026-03-01T16:59", None, {"is_overnight": True}, False, id="over 16 hours"),
        pytest.param("2026-03-02T08:00", None, {"has_clock_skew": True}, False, id="clock skew"),
        pytest.param(
            "2026-03-02T08:00",
            None,
            {"voided_at": parse_time("2026-03-02T08:30")},
            False,
            id="voided",
        ),
    ],
)
def test_clocked_in_at_nine_on_monday(
    runtime, factory, site, employee, clock_in, clock_out, punch_values, expected
):
    create_shift(factory, employee, clock_in, clock_out, **punch_values)

    with runtime.open_transaction() as session:
        statement = select_clocked_in_employee_ids(site, parse_time("2026-03-02T09:00"))
        employee_ids = session.scalars(statement).all()

    assert (employee.id in employee_ids) == expected
