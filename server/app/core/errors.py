from typing import ClassVar


class ApiError(Exception):
    """A refusal that is sent as `{code, detail, field}` and rolls the transaction back.

    `code` selects the app's text, `detail` is for developers, and `field` is the camelCase path
    of the request field that caused it.
    """

    status_code: ClassVar[int]

    def __init__(self, code: str, detail: str, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class TooManyAttemptsError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("tooManyAttempts", f"Too many attempts; retry in {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApiError):
    status_code = 503
