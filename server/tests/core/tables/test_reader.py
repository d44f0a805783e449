from datetime import date

import pytest

from tenring.core.csv_export import encode_csv
from tenring.core.errors import InvalidInputError
from tenring.core.tables import build_positional_table, find_table, parse_decimal, read_rows
from tests.core.tables.files import encode_xlsx

ALIASES = {"name": ["Nom"], "series_1": ["Série 1"]}
EXPECTED_RECORDS = [("Müller", 104.1), ("田中", 99.0)]


def read_table(content):
    return find_table(read_rows(content), ALIASES, ["name"])


def parse_records(table):
    return [
        (table.get_text(row, "name"), float(table.parse_cell(row, "series_1", parse_decimal) or 0))
        for row in table.rows
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name,series_1\nMüller,104.1\n田中,99\n", id="clean"),
        pytest.param("name;series_1\nMüller;104,1\n田中;99,0\n", id="semicolons"),
        pytest.param("name\tseries_1\nMüller\t104,1\n田中\t99", id="tabs"),
        pytest.param('name,series_1\n"Müller","104,1"\n田中,99\n', id="quoted-decimal-comma"),
        pytest.param("\ufeffname,series_1\r\nMüller,104.1\r\n田中,99\r\n", id="bom-crlf"),
        pytest.param("name,series_1\rMüller,104.1\r田中,99\r", id="cr"),
        pytest.param(" NAME , Series 1\n Müller\u00a0, 104.1\n田中,99\n", id="case-and-spacing"),
        pytest.param("Serie 1;Nom\n104,1;Müller\n99;田中\n", id="french-reordered"),
        pytest.param("name,series_1\n\nMüller,104.1\n,\n田中,99\n\n", id="empty-rows"),
        pytest.param("Cup, 2027\n\nname;series_1\nMüller;104,1\n田中;99,0\n", id="title"),
        pytest.param("name,series_1\nMüller,104.1\nname,series_1\n田中,99\n", id="repeated-header"),
        pytest.param("name,series_1\nMu\u0308ller,104.1\n田中,99\n", id="decomposed-accent"),
    ],
)
def test_csv_variant_gives_records_of_clean_file(text):
    table = read_table(text.encode())

    assert parse_records(table) == EXPECTED_RECORDS
    assert table.errors == []


def test_xlsx_gives_records_of_clean_file():
    content = encode_xlsx(
        [["Cup"], [], ["Name", "Series 1"], ["Müller", 104.1, "note"], ["田中", 99]]
    )

    table = read_table(content)

    assert parse_records(table) == EXPECTED_RECORDS
    assert table.errors == []


def test_xlsx_dates_and_floats_become_text():
    rows = read_rows(encode_xlsx([[date(2009, 4, 3), 0.1 + 0.2]]))

    assert rows[0].cells == ["2009-04-03", "0.3"]


def test_exported_csv_reads_back_unchanged():
    cells = ["=1+1", "+49 30 1234", "'t Hooft"]

    assert read_rows(encode_csv(["a", "b", "c"], [cells]))[1].cells == cells


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "table_empty", id="empty"),
        pytest.param(b"name,series_1\n", "table_empty", id="header-only"),
        pytest.param("name\nMüller\n".encode("cp1252"), "table_not_utf8", id="cp1252"),
        pytest.param("name\nAna\n".encode("utf-16-le"), "table_not_utf8", id="utf-16"),
        pytest.param(b"PK\x03\x04 damaged", "table_unreadable", id="damaged-xlsx"),
        pytest.param(b'name,series_1\n"Ana,99\nBen,98\n', "table_invalid_quotes", id="open-quote"),
        pytest.param(b"Ana,99\nBen,98\n", "table_header_not_found", id="no-header"),
        pytest.param(b"name,Nom\nAna,Ben\n", "table_duplicate_column", id="duplicate-column"),
        pytest.param(b"name\n" + b"a\n" * 50_001, "table_too_many_rows", id="row-limit"),
        pytest.param(b"a" * (5 * 1024 * 1024 + 1), "file_too_large", id="size-limit"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(content, expected_code):
    with pytest.raises(InvalidInputError) as error:
        read_table(content)

    assert error.value.code == expected_code


def test_row_error_names_spreadsheet_row_and_header():
    table = read_table("Cup\n\nNom;Série 1\nAna;99\n\nBen;ninety\n".encode())

    parse_records(table)

    assert [(error.row, error.column, error.value, error.code) for error in table.errors] == [
        (6, "Série 1", "ninety", "cell_not_number")
    ]


def test_unquoted_decimal_comma_in_comma_file_is_row_error():
    table = read_table(b"name,series_1\nAna,104,1\n")

    assert [error.code for error in table.errors] == ["row_too_wide"]


def test_unknown_columns_are_reported():
    assert read_table(b"name,Shoe size\nAna,38\n").ignored_columns == ["Shoe size"]


def test_positional_table_names_columns_by_letter():
    table = build_positional_table(read_rows(b"Ana;x\n"), {"name": 0, "series_1": 1})

    parse_records(table)

    assert table.errors[0].column == "B"


def test_summary_counts_all_errors_and_lists_first_hundred():
    table = read_table(b"name,series_1\n" + b"Ana,x\n" * 150)
    parse_records(table)

    summary = table.summarize_rows()

    assert (summary["error_count"], len(summary["errors"])) == (150, 100)
