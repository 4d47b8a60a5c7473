import json
from pathlib import Path

from tillstead.exports.schemas import ExportEntity

LOCALE_DIRECTORY = Path(__file__).parents[3] / "src/locales/en"


def load_heading_keys():
    keys = set()
    for path in LOCALE_DIRECTORY.glob("*.json"):
        entries = json.loads(path.read_text(encoding="utf-8"))
        keys.update(entries if path.stem == "columns" else entries.get("columns", {}))
    return keys


def test_app_has_a_heading_for_every_export_column(admin):
    tables = [admin.get(f"/export/{entity}") for entity in ExportEntity]
    tables.append(admin.get("/reports/reconciliation"))

    keys = {column["key"] for table in tables for column in table["columns"]}

    assert keys - load_heading_keys() == set()
