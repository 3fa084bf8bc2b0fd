from collections import defaultdict
from datetime import datetime, timedelta

from sqlmodel import Session, col, select, update

from app.photos.deletion import delete_photos
from app.punches.models import Punch

SNAPSHOT_RETENTION = timedelta(days=90)
SWEEP_BATCH_SIZE = 1000


def delete_expired_snapshots(session: Session, now: datetime) -> int:
    """Delete up to SWEEP_BATCH_SIZE snapshots with their keys, and return how many."""
    rows = session.exec(
        select(Punch.id, Punch.site_id, Punch.photo_key)
        .where(col(Punch.photo_key).is_not(None), Punch.listed_at <= now - SNAPSHOT_RETENTION)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    punch_ids = []
    photo_keys_by_site = defaultdict(list)
    for punch_id, site_id, photo_key in rows:
        punch_ids.append(punch_id)
        photo_keys_by_site[site_id].append(photo_key)
    for site_id, photo_keys in photo_keys_by_site.items():
        delete_photos(session, site_id, photo_keys)
    # Terminals do not sync `photo_key`, so this is no change for their delta feed.
    session.exec(
        update(Punch)
        .where(col(Punch.id).in_(punch_ids))
        .values(photo_key=None, change_txid=Punch.change_txid)
    )
    return len(rows)
