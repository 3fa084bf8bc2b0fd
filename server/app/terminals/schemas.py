from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.field_types import SINGLE_LINE, Count, PinHash
from app.core.pagination import Page
from app.core.schemas import ApiModel

Label = Annotated[str, StringConstraints(min_length=1, max_length=60), SINGLE_LINE]
AppVersion = Annotated[str, StringConstraints(min_length=1, max_length=32), SINGLE_LINE]


class TerminalCreate(ApiModel):
    site_id: UUID
    label: Label
    admin_pin_hash: PinHash
    replaced_terminal_id: UUID | None = Field(
        default=None, description="The terminal that this tablet was before. It is revoked."
    )


class TerminalUpdate(ApiModel):
    label: Label | None = None
    admin_pin_hash: PinHash | None = None


class LaggingTerminal(ApiModel):
    id: UUID
    label: str
    last_seen_at: datetime
    is_online: bool


class TerminalResponse(LaggingTerminal):
    site_id: UUID
    code_suffix: str
    paired_at: datetime
    app_version: str | None
    pending_count: int
    failed_count: int
    is_behind: bool = Field(description="It is offline, or it holds unsent punches or visits.")


class PairingResponse(ApiModel):
    terminal: TerminalResponse
    terminal_token: str


class TerminalPage(Page[TerminalResponse]):
    pass


class LaggingTerminalPage(Page[LaggingTerminal]):
    pass


class TerminalStatusReport(ApiModel):
    app_version: AppVersion
    pending_count: Count
    failed_count: Count
    has_unsent_records: bool = Field(description="Punches or visits are unsent; photos aside.")


class TerminalStatusReceipt(ApiModel):
    server_time: datetime
