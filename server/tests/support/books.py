"""Writes and reads journal entries. Lines are {account code: amount}; a credit is negative."""

from decimal import Decimal

TODAY = "2027-03-15"
CURRENT_MONTH = {"from": "2027-03-01", "to": TODAY}


def get_account(client, code):
    (account,) = client.list_items("/accounts", search=code)
    return account


def build_entry_body(admin, amounts_by_code, **fields):
    account_ids = {account["code"]: account["id"] for account in admin.list_items("/accounts")}
    lines = [
        {"accountId": account_ids[code], "credit" if "-" in amount else "debit": amount.lstrip("-")}
        for code, amount in amounts_by_code.items()
    ]
    return {"date": TODAY, "memo": "Manual entry", "posId": admin.pos_id, "lines": lines, **fields}


def post_entry(admin, amounts_by_code, **fields):
    return admin.post("/journals", **build_entry_body(admin, amounts_by_code, **fields))


def send_entry(admin, amounts_by_code, **fields):
    return admin.send("POST", "/journals", **build_entry_body(admin, amounts_by_code, **fields))


def get_line_amounts(entry):
    return {
        line["accountCode"]: str(Decimal(line["debit"]) - Decimal(line["credit"]))
        for line in entry["lines"]
    }


def list_entries(client, **query):
    """Return the matching entries, oldest first."""
    return client.list_items("/journals", **query)[::-1]


def list_entry_lines(client, **query):
    return [get_line_amounts(entry) for entry in list_entries(client, **query)]


def list_document_lines(client, document):
    return list_entry_lines(client, sourceDocumentId=document["id"])


def get_statement(client, name, **query):
    return client.get(f"/reports/{name}", **{**CURRENT_MONTH, **query})


def get_statement_amounts(statement, column="amount"):
    """Return one column, keyed by each row's account code or else its name code."""
    return {row["code"] or row["nameCode"]: row[column] for row in statement["rows"]}
