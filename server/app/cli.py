import json
from pathlib import Path

import click

from app.main import create_http_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.group()
def main() -> None:
    """Administer a Lintel server."""


@main.command()
def export_openapi() -> None:
    """Write openapi.json. Needs no settings and no database."""
    OPENAPI_PATH.write_text(json.dumps(create_http_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
