from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from uuid_utils.compat import uuid7

from tillstead.auth.passwords import MAX_PASSWORD_BYTES
from tillstead.business.schemas import BusinessResponse
from tillstead.core.fields import Email, Name, ShortText
from tillstead.core.principal import Role
from tillstead.core.schemas import UNSET, RequestModel, ResponseModel
from tillstead.members.schemas import MemberProfile, PosIds
from tillstead.pos.schemas import PosResponse


def validate_password_bytes(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password exceeds {MAX_PASSWORD_BYTES} bytes")
    if "\x00" in password:
        raise ValueError("password contains NUL")
    return password


Password = Annotated[str, Field(min_length=1), AfterValidator(validate_password_bytes)]
NewPassword = Annotated[str, Field(min_length=8), AfterValidator(validate_password_bytes)]


class LoginRequest(RequestModel):
    email: Email
    password: Password


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name


class SessionResponse(ResponseModel):
    member: MemberProfile
    business: BusinessResponse
    pos_units: list[PosResponse]


class LoginResponse(SessionResponse):
    token: str


class ProfileUpdate(RequestModel):
    display_name: Name = UNSET


class AccountDeletion(RequestModel):
    password: Password


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class ResetRequest(RequestModel):
    email: Email


class ResetResponse(ResponseModel):
    is_mail_configured: bool


class ResetConfirmation(RequestModel):
    email: Email
    code: ShortText
    password: NewPassword


class InviteCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    role: Role
    pos_ids: PosIds = Field(default_factory=list)
    email: Email | None = None


class InviteResponse(ResponseModel):
    id: UUID
    role: Role
    pos_ids: list[UUID]
    email: str | None
    created_at: datetime
    expires_at: datetime


class IssuedInvite(InviteResponse):
    code: str
    is_mail_queued: bool


class InviteLookup(RequestModel):
    code: ShortText


class InvitePreview(ResponseModel):
    business_name: str
    issuer_name: str
    role: Role
    pos_names: list[str]
    email: str | None


class InviteAcceptance(SignUpRequest):
    code: ShortText
