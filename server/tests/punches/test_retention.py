import pytest

from app.punches import retention
from app.punches.models import Punch
from app.punches.tasks import sweep_punch_snapshots


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 3), (90, 0)])
def test_snapshot_files_and_keys_are_deleted_after_90_days(
    runtime, factory, site, employee, clock, monkeypatch, age_days, expected_count
):
    monkeypatch.setattr(retention, "SWEEP_BATCH_SIZE", 2)
    for _ in range(3):
        factory.create_punch(employee, photo_key=factory.create_photo(site).id)
    clock.advance_time(days=age_days)

    sweep_punch_snapshots(runtime)

    files = [path for path in runtime.settings.photo_directory.rglob("*") if path.is_file()]
    photo_keys = [punch.photo_key for punch in factory.list_rows(Punch) if punch.photo_key]
    assert (len(files), len(photo_keys)) == (expected_count, expected_count)
