from tillstead.documents.enums import DocumentType
from tillstead.documents.rules.base import DocumentRules
from tillstead.documents.rules.money import (
    BalanceAdjustmentRules,
    CashAdjustmentRules,
    PaymentRules,
)
from tillstead.documents.rules.purchases import PurchaseReturnRules, PurchaseRules
from tillstead.documents.rules.sales import SaleReturnRules, SaleRules
from tillstead.documents.rules.stock import AdjustmentRules, ManufacturingRules, TransferRules

RULES_BY_TYPE: dict[DocumentType, DocumentRules] = {
    DocumentType.SALE: SaleRules(),
    DocumentType.SALE_RETURN: SaleReturnRules(),
    DocumentType.PURCHASE: PurchaseRules(),
    DocumentType.PURCHASE_RETURN: PurchaseReturnRules(),
    DocumentType.TRANSFER: TransferRules(),
    DocumentType.ADJUSTMENT: AdjustmentRules(),
    DocumentType.MANUFACTURING: ManufacturingRules(),
    DocumentType.PAYMENT: PaymentRules(),
    DocumentType.BALANCE_ADJUSTMENT: BalanceAdjustmentRules(),
    DocumentType.CASH_ADJUSTMENT: CashAdjustmentRules(),
}
