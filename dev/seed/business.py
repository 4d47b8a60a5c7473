"""Builds the demo business through the real posting code."""

from datetime import date, timedelta

import time_machine
from sqlalchemy import select, text
from sqlalchemy.orm import Session
from tzlocal import get_localzone_name

import tillstead.models  # noqa: F401  (resolves the foreign keys between features)
from seed.books import seed_books_day
from seed.demo import Demo
from seed.money import seed_money_day
from seed.records import EMAIL_DOMAIN, PASSWORD, seed_records
from seed.sales import seed_drafts, seed_sales_day
from seed.staff import seed_staff_day
from seed.stock import seed_stock_day
from tillstead.auth.principals import load_member_principal
from tillstead.business.models import Business
from tillstead.core.clock import get_now, get_today
from tillstead.core.database import begin_transaction
from tillstead.core.principal import Principal, Role
from tillstead.onboarding.financial_mode import set_financial_mode
from tillstead.onboarding.registration import register_business
from tillstead.onboarding.schemas import FinancialModeUpdate, RegisterRequest

DAY_COUNT = 90
# Each is called as step(session, demo, day, day_index) for every day, oldest first.
DAILY_STEPS = (seed_stock_day, seed_sales_day, seed_money_day, seed_staff_day, seed_books_day)


def register_admin(session: Session, time_zone: str) -> Principal:
    body = RegisterRequest(
        email=f"admin@{EMAIL_DOMAIN}",
        password=PASSWORD,
        display_name="Nora Whitfield",
        business={"name": "Harbor Provisions", "currency": "USD", "time_zone": time_zone},
    )
    return load_member_principal(session, register_business(session, body).id)


def seed_days(demo: Demo, first_day: date) -> None:
    for day_index in range(DAY_COUNT):
        with begin_transaction() as session:
            for step in DAILY_STEPS:
                step(session, demo, first_day + timedelta(days=day_index), day_index)


def seed_demo_business() -> None:
    with begin_transaction() as session:
        if session.scalar(select(Business.id)):
            return
    print(f"Creating the demo business with {DAY_COUNT} days of trade...", flush=True)
    time_zone = get_localzone_name()
    end_time, history = get_now(), timedelta(days=DAY_COUNT - 1)
    first_day = get_today(time_zone) - history
    with time_machine.travel(end_time - history - timedelta(days=1)) as clock:
        with begin_transaction() as session:
            demo = Demo(register_admin(session, time_zone), clock, end_time)
            seed_records(session, demo)
            set_financial_mode(session, demo.admin, FinancialModeUpdate(enabled=True))
        seed_days(demo, first_day)
    with begin_transaction() as session:
        seed_drafts(session, demo)
        session.execute(text("SET LOCAL statement_timeout = 0; ANALYZE"))


def print_logins() -> None:
    emails = ", ".join(f"{role}@{EMAIL_DOMAIN}" for role in Role)
    print(f"\nDemo logins: {emails}\nPassword: {PASSWORD}")
