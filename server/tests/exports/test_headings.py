from tests.support.repository import REPOSITORY_DIRECTORY, read_repository_json
from tillstead.exports.schemas import ExportEntity

LOCALE_DIRECTORY = REPOSITORY_DIRECTORY / "src/locales/en"


def load_heading_keys():
    keys = set()
    for path in LOCALE_DIRECTORY.glob("*.json"):
        entries = read_repository_json(path)
        keys.update(entries if path.stem == "columns" else entries.get("columns", {}))
    return keys


def test_app_has_a_heading_for_every_export_column(admin):
    tables = [admin.get(f"/export/{entity}") for entity in ExportEntity]
    tables.append(admin.get("/reports/reconciliation"))

    keys = {column["key"] for table in tables for column in table["columns"]}

    assert keys - load_heading_keys() == set()
