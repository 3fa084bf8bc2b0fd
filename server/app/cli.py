import json
from contextlib import closing
from pathlib import Path

import click
from pydantic import TypeAdapter, ValidationError

from app.auth import password_changes
from app.auth.passwords import NewPassword
from app.auth.service import lock_user_by_email
from app.core.runtime import Runtime
from app.core.settings import Settings, load_settings
from app.main import create_http_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.group()
def main() -> None:
    """Administer a Lintel server."""


@main.command()
def export_openapi() -> None:
    """Write openapi.json. Needs no settings and no database."""
    OPENAPI_PATH.write_text(json.dumps(create_http_api().openapi(), indent=2) + "\n")


@main.command()
@click.argument("email")
def reset_password(email: str) -> None:
    """Prompt for a new password for the account EMAIL, and sign out its devices."""
    settings = load_settings(Settings)
    password = click.prompt("New password", hide_input=True, confirmation_prompt=True)
    try:
        TypeAdapter(NewPassword).validate_python(password)
    except ValidationError as error:
        raise click.ClickException(f"password: {error.errors()[0]['msg']}") from None
    with closing(Runtime(settings)) as runtime, runtime.open_transaction() as session:
        user = lock_user_by_email(session, email.strip().lower())
        if user is None:
            raise click.ClickException(f"No account has the e-mail address {email!r}")
        password_changes.reset_password(session, user, password, runtime.clock())
    click.echo(f"The password of {user.email} has been reset.")


if __name__ == "__main__":
    main()
