def list_failed_checks(client, **query):
    rows = client.get("/reports/reconciliation", **query)["rows"]
    return [row["check"] for row in rows if not row["isPassed"]]
