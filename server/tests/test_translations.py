import json
import re
from pathlib import Path

import pytest

from tenring.core.error_handlers import ERROR_CODE_BY_STATUS
from tenring.core.i18n import Locale, load_catalog

ROOT_DIRECTORY = Path(__file__).parents[2]
ERROR_CODE = re.compile(r'\b[A-Z]\w*Error\(\s*"([a-z0-9_]+)",')


def list_server_error_codes():
    sources = [path.read_text() for path in (ROOT_DIRECTORY / "server/tenring").rglob("*.py")]
    return {*ERROR_CODE.findall("\n".join(sources)), *ERROR_CODE_BY_STATUS.values()}


def list_translated_error_codes():
    paths = (ROOT_DIRECTORY / "src/i18n/locales/en").glob("*.json")
    return [code for path in paths for code in json.loads(path.read_bytes()).get("errors", {})]


def get_placeholders_by_key(locale):
    return {key: set(re.findall(r"{(\w+)", text)) for key, text in load_catalog(locale).items()}


def test_every_error_code_has_app_translation():
    translated_codes = {code.removesuffix("_other") for code in list_translated_error_codes()}

    assert list_server_error_codes() - translated_codes == set()


def test_no_error_code_is_translated_in_two_namespaces():
    codes = list_translated_error_codes()

    assert {code for code in codes if codes.count(code) > 1} == set()


@pytest.mark.parametrize("locale", [Locale.GERMAN, Locale.FRENCH, Locale.SPANISH])
def test_catalog_has_keys_and_placeholders_of_english(locale):
    assert get_placeholders_by_key(locale) == get_placeholders_by_key(Locale.ENGLISH)
