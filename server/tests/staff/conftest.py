import pytest

from tests.support.factories import create_member, create_pos


@pytest.fixture
def employee(admin):
    terms = {"payType": "hourly", "payRate": "15.00", "payStartDate": "2027-01-01"}
    return create_member(admin, "employee", **terms)


@pytest.fixture
def agent(admin):
    return create_member(admin, "agent")


@pytest.fixture
def manager(admin):
    return create_member(admin, "manager")


@pytest.fixture
def other_manager(admin):
    """The manager of a second POS."""
    return create_member(admin, "manager", [create_pos(admin)["id"]])
