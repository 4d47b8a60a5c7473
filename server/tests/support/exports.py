def list_export_cells(client, entity, *keys, **query):
    """Return the values of `keys` for each row of an export's first page."""
    rows = client.get(f"/export/{entity}", **query)["rows"]
    return [tuple(row[key] for key in keys) for row in rows]
