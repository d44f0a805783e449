import csv
import io

from tests.support.factories import OrganizerFactory

MARCH = {"startDate": "2027-03-01", "endDate": "2027-03-31"}


def request_report(client, name, club, user=None, headers=None, **query):
    """Request a report on March 2027, as an organizer unless `user` is given."""
    return client.get(
        f"/reports/{name}",
        query_string={"clubId": club.id, **MARCH, **query},
        headers=headers or {},
        user=user or OrganizerFactory(club=club),
    )


def list_values(items, *keys):
    return [tuple(item[key] for key in keys) for item in items]


def list_points(report):
    return list_values(report["chart"]["points"], "date", "value")


def parse_csv(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"))))
