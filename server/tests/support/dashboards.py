"""Reads dashboards and their reports. The default range is the 14 days before the test's today."""

from decimal import Decimal

DEFAULT_RANGE = {"from": "2027-03-01", "to": "2027-03-14"}
TODAY_RANGE = {"from": "2027-03-15", "to": "2027-03-15"}


def get_dashboard(client, name, date_range=DEFAULT_RANGE, **query):
    return client.get(f"/dashboards/{name}", **date_range, **query)


def get_report(client, name, date_range=DEFAULT_RANGE, **query):
    return client.get(f"/reports/{name}", **date_range, **query)


def get_kpis(client, name, date_range=DEFAULT_RANGE, **query):
    kpis = get_dashboard(client, name, date_range, **query)["kpis"]
    return {kpi["key"]: kpi["value"] for kpi in kpis}


def sum_column(rows, key):
    return sum(Decimal(row[key]) for row in rows)
