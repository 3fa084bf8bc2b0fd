from pathlib import Path
from signal import SIGKILL, SIGQUIT, SIGTERM
from tempfile import TemporaryDirectory

from faults.checks import report_duplicate_punches, report_fault, report_losses
from faults.injection import (
    freeze_process,
    make_directory_unwritable,
    stop_process,
    stop_smtp_server,
)
from faults.load import Load
from faults.services import create_redis_process, start_postgres
from harness.databases import migrate_database
from harness.deployment import Deployment, start_deployment
from harness.processes import LOOPBACK_HOST, ServiceProcess, create_settings
from harness.report import Report


def run_faults(deployment: Deployment, postgres: ServiceProcess, redis: ServiceProcess) -> Report:
    photo_directory = deployment.settings.photo_directory
    faults = {
        "One API process is killed": stop_process(deployment.api_processes[1], SIGKILL),
        # SIGQUIT skips the checkpoint, so the restart goes through crash recovery.
        "PostgreSQL crashes and restarts": stop_process(postgres, SIGQUIT),
        "Redis is stopped": stop_process(redis, SIGTERM),
        "Redis is frozen": freeze_process(redis),
        "The SMTP server is stopped": stop_smtp_server(deployment.smtp_server),
        "The photo directory is unwritable": make_directory_unwritable(photo_directory),
    }
    report = Report()
    load = Load(deployment)
    with load.run_senders():
        report.add_heading("The same punch reaches both processes at once")
        report_duplicate_punches(report, deployment)
        for description, fault in faults.items():
            report.add_heading(description)
            report_fault(report, deployment, load, fault)
    report.add_heading("Acknowledged records")
    report_losses(report, deployment, load)
    return report


def main() -> None:
    with (
        TemporaryDirectory() as directory_name,
        start_postgres(directory := Path(directory_name)) as postgres,
        create_redis_process(directory) as redis,
    ):
        database_url = f"postgresql://postgres@{LOOPBACK_HOST}:{postgres.port}/postgres"
        migrate_database(database_url)
        settings = create_settings(database_url, directory, f"redis://{LOOPBACK_HOST}:{redis.port}")
        photo_volume = directory / "photo-volume"
        photo_volume.mkdir()
        settings.photo_directory.symlink_to(photo_volume)
        with start_deployment(settings, directory) as deployment:
            report = run_faults(deployment, postgres, redis)
    report.print_summary()
    if report.missed_targets:
        raise SystemExit(1)


if __name__ == "__main__":
    main()
