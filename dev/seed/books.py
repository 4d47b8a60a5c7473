from datetime import date

from sqlalchemy.orm import Session

from seed.demo import Demo


def seed_books_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    pass
