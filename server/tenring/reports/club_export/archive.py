from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from tenring.core.csv_export import write_csv
from tenring.core.i18n import translate_text
from tenring.extensions import db
from tenring.reports.club_export import activity_files, finance_files, people_files
from tenring.reports.club_export.models import ClubExport

FETCH_SIZE = 2000
STATEMENTS_BY_FILE_NAME = (
    people_files.STATEMENTS | activity_files.STATEMENTS | finance_files.STATEMENTS
)


def write_archive(export: ClubExport, path: Path) -> Iterator[float]:
    """Write every CSV file from one snapshot, and yield the progress after each."""
    parameters = {
        "club_id": export.club_id,
        "former_athlete": translate_text("core.former_athlete", export.locale),
    }
    zone = export.club.zone
    path.parent.mkdir(parents=True, exist_ok=True)
    with db.engine.connect() as connection, ZipFile(path, "w", ZIP_DEFLATED) as archive:
        connection.execution_options(isolation_level="REPEATABLE READ", yield_per=FETCH_SIZE)
        for index, (file_name, statement) in enumerate(STATEMENTS_BY_FILE_NAME.items()):
            result = connection.execute(statement, parameters)
            rows = ([_format_value(value, zone) for value in row] for row in result)
            with archive.open(file_name, "w") as file:
                write_csv(file, list(result.keys()), rows)
            yield (index + 1) / len(STATEMENTS_BY_FILE_NAME)


def _format_value(value: object, zone: ZoneInfo) -> object:
    if isinstance(value, datetime):
        return value.astimezone(zone).isoformat(timespec="seconds")
    if isinstance(value, list):
        return ", ".join(value)
    return value
