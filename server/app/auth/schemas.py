from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from app.auth.passwords import NewPassword, Password
from app.core.codes import normalize_code
from app.core.field_types import Email
from app.core.schemas import ApiModel
from app.users.schemas import NewAccount, UserResponse

# Case, spaces and hyphens are ignored.
OneTimeCode = Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_code)]


class RegistrationStatus(ApiModel):
    is_open: bool
    requires_setup_code: bool


class RegistrationRequest(NewAccount):
    setup_code: OneTimeCode | None = None


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(max_length=1024)]


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    reset_code: OneTimeCode
    new_password: NewPassword


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse
