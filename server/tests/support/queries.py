"""Reads the state that tests assert on."""

from sqlalchemy import func, select

from tillstead.accounting.models import Account, JournalLine
from tillstead.core.database import begin_transaction


def get_stock(client, product, **query):
    """Return (quantity, value) of the product's only matching stock level."""
    (level,) = client.list_items("/stock-levels", productId=product["id"], **query)
    return level["quantity"], level["value"]


def get_ledger_balances(client, pos_id=None):
    """Return {account code: debit balance} of the non-zero accounts, from the journal lines."""
    balance = func.sum(JournalLine.debit - JournalLine.credit)
    query = select(Account.code, balance).join(JournalLine).group_by(Account.code)
    query = query.where(Account.business_id == client.business_id).having(balance != 0)
    if pos_id:
        query = query.where(JournalLine.pos_id == pos_id)
    with begin_transaction() as session:
        return {code: str(amount) for code, amount in session.execute(query)}


def get_contact_balance(client, contact_id):
    return client.get(f"/contacts/{contact_id}")["balance"]


def get_pos_day(client, **query):
    return client.get(f"/pos/{client.pos_id}/day", **query)
