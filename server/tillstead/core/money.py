from collections.abc import Iterable, Sequence
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

from tillstead.core.errors import InvalidRequestError

ZERO = Decimal("0.00")
CENT = Decimal("0.01")
HUNDRED = Decimal(100)
MAX_AMOUNT = Decimal("999999999999.99")


def round_money(amount: Decimal) -> Decimal:
    """Round to 2 decimal places, halves away from zero."""
    return amount.quantize(CENT, ROUND_HALF_UP)


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO)


def prorate_amount(amount: Decimal, numerator: Decimal, denominator: Decimal) -> Decimal:
    """Return `amount * numerator / denominator`, rounded once."""
    return round_money(amount * numerator / denominator)


def allocate_amount(amount: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split a non-negative `amount` by `weights`: largest remainder, ties to the lower index."""
    if not amount:
        return [ZERO] * len(weights)
    cent_count = int(amount / CENT)
    total_weight = Fraction(sum_amounts(weights))
    exact_shares = [cent_count * Fraction(weight) / total_weight for weight in weights]
    shares = [int(share) for share in exact_shares]
    indexes = sorted(range(len(shares)), key=lambda index: shares[index] - exact_shares[index])
    for index in indexes[: cent_count - sum(shares)]:
        shares[index] += 1
    return [share * CENT for share in shares]


def require_amounts_in_range(amounts: Iterable[Decimal]) -> None:
    for amount in amounts:
        if abs(amount) > MAX_AMOUNT:
            raise InvalidRequestError("amount_too_large", f"amount {amount} exceeds {MAX_AMOUNT}")


def format_money(amount: Decimal) -> str:
    return f"{round_money(amount):z.2f}"


def format_quantity(quantity: Decimal) -> str:
    return f"{quantity:z.3f}"


def format_percent(percent: Decimal) -> str:
    """Format with 2 to 4 decimal places: 20.00, 8.875."""
    return f"{percent:z.4f}".removesuffix("0").removesuffix("0")
