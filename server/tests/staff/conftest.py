import pytest

from tests.support.factories import create_member
from tests.support.staff import record_shift


@pytest.fixture
def employee(admin):
    terms = {"payType": "hourly", "payRate": "15.00", "payStartDate": "2027-01-01"}
    return create_member(admin, "employee", **terms)


@pytest.fixture
def record(employee):
    """A record from 08:00 to 10:00, flagged `synced_late`."""
    return record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")
