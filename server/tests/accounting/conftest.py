import pytest

from tests.support.factories import enable_financial_mode


@pytest.fixture
def admin(admin):
    enable_financial_mode(admin, startDate="2026-01-01")
    return admin
