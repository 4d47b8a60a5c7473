"""Reads single fields from lists and tables."""


def list_values(client, path, field, **query):
    return [item[field] for item in client.list_items(path, **query)]


def list_page_values(client, path, field, **query):
    """Follow `nextCursor` to the end, and return the values of `field` on each page."""
    page = client.get(path, **query)
    values = [item[field] for item in page["items"]]
    if page["nextCursor"] is None:
        return [values]
    return [
        values,
        *list_page_values(client, path, field, **query | {"cursor": page["nextCursor"]}),
    ]


def list_audit_actions(admin, record):
    return sorted(list_values(admin, "/audit-events", "action", entityId=record["id"]))


def list_cells(rows, *keys):
    return [tuple(row[key] for key in keys) for row in rows]


def list_export_cells(client, entity, *keys, **query):
    """Return the values of `keys` for each row of an export's first page."""
    return list_cells(client.get(f"/export/{entity}", **query)["rows"], *keys)
