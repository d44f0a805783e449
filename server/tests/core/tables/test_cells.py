from datetime import date
from decimal import Decimal

import pytest

from tenring.core.tables import (
    CellError,
    DateOrder,
    infer_date_order,
    parse_date,
    parse_decimal,
    parse_email,
    parse_integer,
    parse_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "2009-12-31",
        "2009/12/31",
        "20091231",
        "2009-12-31 00:00:00",
        "2009-12-31T00:00:00Z",
        "31.12.2009",
        "31/12/2009",
        "12/31/2009",
        "31-Dec-2009",
        "December 31, 2009",
        "31. Dezember 2009",
        "31 déc. 2009",
        "31 de diciembre de 2009",
    ],
)
def test_parse_date_accepts_unambiguous_format(text):
    assert parse_date(text) == date(2009, 12, 31)


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [(DateOrder.DAY_FIRST, date(2009, 4, 3)), (DateOrder.MONTH_FIRST, date(2009, 3, 4))],
)
def test_parse_date_applies_date_order(date_order, expected_date):
    assert parse_date("03/04/2009", date_order) == expected_date


@pytest.mark.parametrize(
    ("texts", "expected_order"),
    [
        (["03/04/2009", "31/12/2009"], DateOrder.DAY_FIRST),
        (["03/04/2009", "12/31/2009"], DateOrder.MONTH_FIRST),
        (["03/04/2009", "31.12.2009"], None),
        (["31/12/2009", "12/31/2009"], None),
    ],
)
def test_infer_date_order_needs_consistent_evidence(texts, expected_order):
    assert infer_date_order(texts) is expected_order


@pytest.mark.parametrize(
    ("parser", "text", "expected_value"),
    [
        (parse_decimal, "104,1", Decimal("104.1")),
        (parse_decimal, "\N{MINUS SIGN}.5", Decimal("-0.5")),
        (parse_integer, "98,0", 98),
        (parse_email, "Ana@Example.org", "ana@example.org"),
    ],
)
def test_parser_returns_value(parser, text, expected_value):
    assert parser(text) == expected_value


@pytest.mark.parametrize(
    ("parser", "text", "expected_code"),
    [
        (parse_date, "03/04/2009", "cell_ambiguous_date"),
        (parse_date, "31.12.09", "cell_short_year"),
        (parse_date, "30.02.2009", "cell_not_date"),
        (parse_date, "31.12.0209", "cell_not_date"),
        (parse_date, "40178", "cell_not_date"),
        (parse_decimal, "NaN", "cell_not_number"),
        (parse_decimal, "1.234,5", "cell_not_number"),
        (parse_integer, "9,5", "cell_not_integer"),
        (parse_email, "ana@", "cell_not_email"),
        (parse_text, "x" * 101, "cell_too_long"),
    ],
)
def test_parser_rejects_invalid_text(parser, text, expected_code):
    with pytest.raises(CellError) as error:
        parser(text)

    assert error.value.code == expected_code
