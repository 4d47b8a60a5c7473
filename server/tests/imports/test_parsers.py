import datetime as dt
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.utils.datetime import WINDOWS_EPOCH

from tillstead.core.errors import AppError
from tillstead.imports.importer import FieldType
from tillstead.imports.reading.cells import convert_cell
from tillstead.imports.reading.parsers import create_parser


def parse_column(field_type, *values, number_format="General"):
    """Return the parsed value or the error code of each cell."""
    cells = [convert_cell(value, number_format) for value in values]
    parse_cell = create_parser(field_type, cells, currency="USD", epoch=WINDOWS_EPOCH)
    results = []
    for cell in cells:
        try:
            results.append(parse_cell(cell))
        except AppError as error:
            results.append(error.code)
    return results


@pytest.mark.parametrize(
    ("value", "expected_amount"),
    [
        ("13,75", "13.75"),
        ("$9.99 ", "9.99"),
        ("9,99 €", "9.99"),
        ("US$ 5", "5"),
        ("USD 5.50", "5.50"),
        ("Rs.50", "50"),
        ("12,-", "12"),
        (".5", "0.5"),
        ("1,234.50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("1\N{NO-BREAK SPACE}234,50", "1234.50"),
        ("1'234.50", "1234.50"),
        ("1,234,567", "1234567"),
        ("12,34,567.00", "1234567"),
        ("1.25e+03", "1250"),
        ("(12.25)", "-12.25"),
        ("12.25-", "-12.25"),
        ("-$12.25", "-12.25"),
        ("\N{MINUS SIGN}12.25", "-12.25"),
        ("\N{FULLWIDTH DIGIT ONE}\N{FULLWIDTH DIGIT TWO}", "12"),
        (0.1 + 0.2, "0.3"),
    ],
)
def test_amount_is_read_in_each_ordinary_spelling(value, expected_amount):
    assert parse_column(FieldType.MONEY, value) == [Decimal(expected_amount)]


@pytest.mark.parametrize(
    "value", ["NaN", "about 5", "1.5k", "5-10", "9.99 EUR", "120 CR", "20%", "1,23,4", "--5", True]
)
def test_text_that_is_not_one_amount_is_an_error(value):
    assert parse_column(FieldType.MONEY, value) == ["invalid_number"]


@pytest.mark.parametrize("value", ["1,375", "1.375"])
def test_number_with_two_readings_is_ambiguous(value):
    assert parse_column(FieldType.QUANTITY, value) == ["ambiguous_number"]


@pytest.mark.parametrize(("other_value", "expected_value"), [("2.50", "1375"), ("2,50", "1.375")])
def test_column_settles_an_ambiguous_number(other_value, expected_value):
    assert parse_column(FieldType.QUANTITY, "1,375", other_value)[0] == Decimal(expected_value)


def test_column_with_both_separators_settles_nothing():
    assert parse_column(FieldType.QUANTITY, "1,375", "2.50", "2,50")[0] == "ambiguous_number"


def test_number_cell_does_not_settle_text():
    assert parse_column(FieldType.QUANTITY, "1,375", 2.5)[0] == "ambiguous_number"


def test_decimal_places_that_the_format_hides_are_rounded():
    assert parse_column(FieldType.MONEY, 4.455, number_format='"$"#,##0.00') == [Decimal("4.46")]


def test_decimal_places_that_the_format_shows_are_kept():
    assert parse_column(FieldType.MONEY, 4.455, number_format="0.000") == [Decimal("4.455")]


@pytest.mark.parametrize(
    "value",
    [
        dt.datetime(2027, 1, 31, 9, 30, tzinfo=dt.UTC),
        *(46418, 20270131, "2027-01-31", "2027/01/31", "2027-01-31T09:30:00", "31/01/2027"),
        *("1/31/27", "31.01.2027", "31 Jan 2027", "31-Jan-27", "January 31st, 2027"),
    ],
)
def test_date_is_read_in_each_ordinary_spelling(value):
    assert parse_column(FieldType.DATE, value) == [dt.date(2027, 1, 31)]


@pytest.mark.parametrize("value", ["31/02/2027", "soon", "March 2027", 2027])
def test_text_that_is_not_a_day_is_an_error(value):
    assert parse_column(FieldType.DATE, value) == ["invalid_date"]


def test_date_with_two_readings_is_ambiguous():
    assert parse_column(FieldType.DATE, "03/04/2027") == ["ambiguous_date"]


@pytest.mark.parametrize(
    ("other_value", "expected_date"),
    [("25/04/2027", dt.date(2027, 4, 3)), ("04/25/2027", dt.date(2027, 3, 4))],
)
def test_column_settles_an_ambiguous_date(other_value, expected_date):
    assert parse_column(FieldType.DATE, "03/04/2027", other_value)[0] == expected_date


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        ("00123", "General", "00123"),
        (123, "00000", "00123"),
        (4006381333931.0, "0.00E+00", "4006381333931"),
        ("'+44 20 7946 0000", "General", "+44 20 7946 0000"),
    ],
)
def test_identifier_keeps_every_digit(value, number_format, expected_text):
    assert parse_column(FieldType.IDENTIFIER, value, number_format=number_format) == [expected_text]


@pytest.mark.parametrize("value", ["4.00638E+12", 4006380000000, 1.23456789012345e17])
def test_identifier_that_a_spreadsheet_rounded_is_an_error(value):
    assert parse_column(FieldType.IDENTIFIER, value, number_format="0.00E+00") == ["digits_lost"]


@pytest.mark.parametrize("value", [dt.date(2027, 1, 2), dt.time(10, 30)])
def test_identifier_that_a_spreadsheet_converted_to_a_date_or_time_is_an_error(value):
    assert parse_column(FieldType.IDENTIFIER, value) == ["unexpected_date"]


def test_text_is_read_as_it_looks():
    value = " Cafe\N{COMBINING ACUTE ACCENT}_x000D_\n Lumen\N{ZERO WIDTH SPACE}_x0000_"

    assert parse_column(FieldType.TEXT, value) == ["Café Lumen"]


@pytest.mark.parametrize("field_type", FieldType)
def test_spreadsheet_error_is_an_error_in_any_field(field_type):
    assert parse_column(field_type, "#N/A") == ["formula_error"]


@settings(derandomize=True, deadline=None)
@given(st.integers(-(10**14), 10**14), st.sampled_from([",.", ".,", " ,", "'."]))
def test_amount_with_cents_is_read_with_any_separators(cent_count, separators):
    amount = Decimal(cent_count) / 100
    text = f"{amount:,.2f}".translate(str.maketrans(",.", separators))

    assert parse_column(FieldType.MONEY, text) == [amount]
