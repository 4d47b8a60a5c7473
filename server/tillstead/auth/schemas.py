from typing import Annotated

from pydantic import AfterValidator, Field

from tillstead.auth.passwords import MAX_PASSWORD_BYTES
from tillstead.business.schemas import BusinessResponse
from tillstead.core.fields import Email, Name
from tillstead.core.schemas import RequestModel, ResponseModel
from tillstead.members.schemas import MemberProfile
from tillstead.pos.schemas import PosResponse


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password exceeds {MAX_PASSWORD_BYTES} bytes")
    return password


Password = Annotated[str, Field(min_length=1), AfterValidator(validate_password_size)]
NewPassword = Annotated[str, Field(min_length=8), AfterValidator(validate_password_size)]


class LoginRequest(RequestModel):
    email: Email
    password: Password


class AccountCreate(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name


class SessionResponse(ResponseModel):
    member: MemberProfile
    business: BusinessResponse
    pos_units: list[PosResponse]


class LoginResponse(SessionResponse):
    token: str
