"""Builds workbooks in memory and sends them to the import route."""

import json
from io import BytesIO
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

FIRST_SHEET_PART = "xl/worksheets/sheet1.xml"


class FormattedValue(NamedTuple):
    value: object
    number_format: str


def add_sheet(workbook, title, *rows):
    sheet = workbook.create_sheet(title)
    for row_number, row in enumerate(rows, 1):
        for column_number, value in enumerate(row, 1):
            cell = sheet.cell(row_number, column_number)
            if isinstance(value, FormattedValue):
                cell.value, cell.number_format = value
            else:
                cell.value = value
    return sheet


def build_workbook(*rows, title="Sheet1"):
    workbook = Workbook()
    workbook.remove(workbook.active)
    add_sheet(workbook, title, *rows)
    return workbook


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def build_archive(parts):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for name, part in parts.items():
            archive.writestr(name, part)
    return content.getvalue()


def replace_xml(workbook, old, new, part_name=FIRST_SHEET_PART):
    """Return the saved workbook with XML that openpyxl does not write."""
    archive = ZipFile(BytesIO(save_workbook(workbook)))
    parts = {name: archive.read(name) for name in archive.namelist()}
    assert old in parts[part_name]
    return build_archive(parts | {part_name: parts[part_name].replace(old, new)})


def send_import(client, entity, workbook, file_name="upload.xlsx", **fields):
    content = workbook if isinstance(workbook, bytes) else save_workbook(workbook)
    if "mapping" in fields:
        fields["mapping"] = json.dumps(fields["mapping"])
    files = {"file": (file_name, content)}
    return client.http.post(f"/import/{entity}", headers=client.headers, files=files, data=fields)


def preview_import(client, entity, workbook, **fields):
    response = send_import(client, entity, workbook, **fields)
    assert response.is_success, response.text
    return response.json()


def commit_import(client, entity, workbook, **fields):
    return preview_import(client, entity, workbook, commit=True, **fields)


def list_actions(result):
    """Return each row's skip reason or else its action, in sheet order."""
    rows = sorted(result["rows"], key=lambda row: row["rowNumber"])
    return [row["skipReason"] or row["action"] for row in rows]


def list_errors(result):
    """Return (row number, field, code) of each row error."""
    return [
        (row["rowNumber"], error["field"], error["code"])
        for row in result["rows"]
        for error in row["errors"]
    ]


def list_created_values(result):
    return [row["values"] for row in result["rows"] if row["action"] == "create"]
