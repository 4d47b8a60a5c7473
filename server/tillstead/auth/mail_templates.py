"""The mails are plain text with fixed subjects, so a name can't inject markup or headers."""

from datetime import timedelta

from tillstead.auth.models import Invite
from tillstead.core.clock import get_now
from tillstead.core.principal import Role
from tillstead.mail.models import QueuedMail
from tillstead.members.models import Member

ROLE_LABELS = {
    Role.ADMIN: "an admin",
    Role.MANAGER: "a manager",
    Role.AGENT: "an agent",
    Role.EMPLOYEE: "an employee",
}

INVITE_BODY = """\
{issuer_name} has invited you to join {business_name} on Tillstead as {role_label}.

Open the Tillstead app, tap "Join with an invite code" and enter:

    {code}

The code works once, within {day_count} days.
"""

RESET_BODY = """\
Hello {member_name},

Enter this code in the Tillstead app to choose a new password:

    {code}

The code works once, within {minute_count} minutes.

If you didn't ask for it, ignore this mail. Your password hasn't changed.
"""


def build_invite_mail(
    invite: Invite, code: str, *, issuer_name: str, business_name: str, lifetime: timedelta
) -> QueuedMail:
    return QueuedMail(
        source_id=invite.id,
        recipient=invite.email,
        subject="Your Tillstead invite",
        body=INVITE_BODY.format(
            issuer_name=issuer_name,
            business_name=business_name,
            role_label=ROLE_LABELS[invite.role],
            code=code,
            day_count=lifetime.days,
        ),
        expires_at=invite.expires_at,
    )


def build_reset_mail(member: Member, code: str, *, lifetime: timedelta) -> QueuedMail:
    return QueuedMail(
        source_id=member.id,
        recipient=member.email,
        subject="Your Tillstead password reset code",
        body=RESET_BODY.format(
            member_name=member.display_name,
            code=code,
            minute_count=lifetime // timedelta(minutes=1),
        ),
        expires_at=get_now() + lifetime,
    )
