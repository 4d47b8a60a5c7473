from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, AccountClass, AccountKey, CashFlowCategory

DEFAULT_ACCOUNTS: dict[AccountClass, list[tuple[str, str, AccountKey | None]]] = {
    AccountClass.ASSET: [
        ("1000", "Cash", AccountKey.CASH),
        ("1010", "Bank", AccountKey.BANK),
        ("1100", "Accounts receivable", AccountKey.RECEIVABLE),
        ("1200", "Inventory", AccountKey.INVENTORY),
        ("1500", "Equipment", None),
        ("1900", "Inter-store clearing", AccountKey.CLEARING),
    ],
    AccountClass.LIABILITY: [
        ("2000", "Accounts payable", AccountKey.PAYABLE),
        ("2100", "Tax payable", AccountKey.TAX_PAYABLE),
        ("2200", "Wages payable", AccountKey.WAGES_PAYABLE),
        ("2500", "Loans", None),
    ],
    AccountClass.EQUITY: [
        ("3000", "Owner's capital", AccountKey.OWNER_CAPITAL),
        ("3100", "Opening balance equity", AccountKey.OPENING_EQUITY),
        ("3200", "Retained earnings", AccountKey.RETAINED_EARNINGS),
    ],
    AccountClass.INCOME: [
        ("4000", "Sales revenue", AccountKey.SALES_REVENUE),
        ("4100", "Sales returns", AccountKey.SALES_RETURNS),
        ("4200", "Sales discounts", AccountKey.SALES_DISCOUNTS),
        ("4900", "Other income", None),
    ],
    AccountClass.EXPENSE: [
        ("5000", "Cost of goods sold", AccountKey.COGS),
        ("5100", "Inventory adjustments", AccountKey.INVENTORY_ADJUSTMENTS),
        ("6000", "Wages", AccountKey.WAGES),
        ("6010", "Commissions", AccountKey.COMMISSIONS),
        ("6100", "Purchased services", AccountKey.PURCHASED_SERVICES),
        ("6200", "Rent", None),
        ("6300", "Utilities", None),
        ("6800", "Write-offs", AccountKey.WRITE_OFFS),
        ("6900", "Other expenses", None),
    ],
}
CASH_FLOW_CATEGORIES_BY_CODE = {
    "1500": CashFlowCategory.INVESTING,
    "2500": CashFlowCategory.FINANCING,
}


def get_default_cash_flow_category(account_class: AccountClass) -> CashFlowCategory:
    is_equity = account_class is AccountClass.EQUITY
    return CashFlowCategory.FINANCING if is_equity else CashFlowCategory.OPERATING


def create_default_accounts(session: Session, business_id: UUID) -> None:
    session.add_all(
        Account(
            business_id=business_id,
            code=code,
            name=name,
            account_class=account_class,
            key=key,
            is_cash=key in (AccountKey.CASH, AccountKey.BANK),
            cash_flow_category=CASH_FLOW_CATEGORIES_BY_CODE.get(
                code, get_default_cash_flow_category(account_class)
            ),
        )
        for account_class, accounts in DEFAULT_ACCOUNTS.items()
        for code, name, key in accounts
    )
