from decimal import Decimal

import pytest

from tenring.core.csv_export import encode_csv


def test_encode_csv_writes_utf8_with_bom():
    assert encode_csv(["Name"], [["田中"]]) == "\ufeffName\r\n田中\r\n".encode()


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1"])
def test_encode_csv_prefixes_formula_text_with_apostrophe(text):
    assert f"'{text}".encode() in encode_csv(["Name"], [[text]])


def test_encode_csv_keeps_negative_number():
    assert encode_csv(["Amount"], [[Decimal("-2.50")]]).endswith(b"\r\n-2.50\r\n")
