import io
from datetime import date

import pytest
from sqlalchemy import select

from tenring.clubs.models import Group, Membership
from tenring.extensions import db
from tenring.users.models import User
from tests.core.tables.files import encode_xlsx
from tests.member_admin.factories import ManagedMembershipFactory
from tests.support.database import record_statements
from tests.support.factories import (
    ClubFactory,
    GroupFactory,
    MembershipFactory,
    OrganizerFactory,
    UserFactory,
)

CLEAN_FILE = """Name,Date of birth,Email,Roles
Ida Müller,2009-12-31,family@example.org,
Jan Müller,2012-04-03,family@example.org,athlete
田中 ゆき,1980-01-02,,coach/athlete
"""
GERMAN_EXCEL_FILE = """\ufeffMitgliederliste, Stand 2027;;;;\r
;;;;\r
Name;Vorname;Geburtsdatum;E-Mail;Rolle\r
Müller;Ida;31.12.2009;Family@Example.org;\r
Müller;Jan;03.04.2012;family@example.org;Schütze\r
ゆき;田中;02.01.1980;-;Trainerin, Sportlerin\r
"""
SPANISH_FILE = """Nombre\tApellidos\tFecha de nacimiento\tCorreo\tRol
Ida\tMüller\t31/12/2009\tfamily@example.org
Jan\tMüller\t03/04/2012\tfamily@example.org\tDeportista
田中\tゆき\t02/01/1980\t\tEntrenadora, Deportista
"""
XLSX_ROWS = [
    ["First name", "Last name", "DOB", "Email", "Roles"],
    ["Ida", "Müller", date(2009, 12, 31), "family@example.org"],
    ["Jan", "Müller", date(2012, 4, 3), "family@example.org", "Athlete"],
    ["田中", "ゆき", date(1980, 1, 2), None, "Coach; Athlete"],
]
EXPECTED_MEMBERS = [
    ("Ida Müller", date(2009, 12, 31), "family@example.org", ["athlete"]),
    ("Jan Müller", date(2012, 4, 3), "family@example.org", ["athlete"]),
    ("田中 ゆき", date(1980, 1, 2), None, ["coach", "athlete"]),
]


def import_file(client, club, content, **query):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post(
        f"/clubs/{club.id}/member-imports",
        query_string=query,
        data={"file": (file, "members")},
        user=OrganizerFactory(club=club),
    )


def list_imported_members():
    statement = select(
        User.name, User.date_of_birth, Membership.contact_email, Membership.roles
    ).join(Membership)
    return db.session.execute(
        statement.where(User.email.is_(None)).order_by(User.name, User.date_of_birth)
    ).all()


@pytest.mark.parametrize(
    "content",
    [CLEAN_FILE, GERMAN_EXCEL_FILE, SPANISH_FILE, encode_xlsx(XLSX_ROWS)],
    ids=["clean", "german", "spanish", "xlsx"],
)
def test_every_format_gives_same_members(client, content):
    import_file(client, ClubFactory(), content)

    assert list_imported_members() == EXPECTED_MEMBERS


def test_dry_run_previews_without_writing(client):
    response = import_file(client, ClubFactory(), CLEAN_FILE, dryRun=True)

    assert (response.json["createdCount"], response.json["preview"][0]["name"]) == (3, "Ida Müller")
    assert list_imported_members() == []


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_FILE,
        "Name,DOB\nAnna Weber,\nAnna Weber,2001-01-01\nAnna Weber,1970-01-01",
        "Name,Email,Group\nAnna,a@example.org,Juniors\nAnna,b@example.org,\nAnna,,",
    ],
)
def test_repeated_import_changes_nothing(client, content):
    club = ClubFactory()
    import_file(client, club, content)

    response = import_file(client, club, content)

    assert (response.json["unchangedCount"], len(list_imported_members())) == (3, 3)


def test_one_invalid_row_prevents_whole_import(client):
    response = import_file(client, ClubFactory(), f"{CLEAN_FILE}Ben,never,,\n")

    assert (response.status_code, response.json["code"]) == (422, "import_has_errors")
    assert list_imported_members() == []


@pytest.mark.parametrize(
    ("line", "expected_column", "expected_code"),
    [
        (",2001-01-01,,", "Name", "cell_required"),
        ("Total: 3,,,", "Name", "member_row_is_total"),
        ("Ben,03/04/2009,,", "Date of birth", "cell_ambiguous_date"),
        ("Ben,2199-01-01,,", "Date of birth", "birth_date_in_future"),
        ("Ben,,ben@,", "Email", "cell_not_email"),
        ("Ben,,,captain", "Roles", "member_role_unknown"),
        ("Ben,,,organizer", "Roles", "organizer_needs_login"),
        ("IDA MULLER,31.12.2009,,", None, "member_row_duplicate"),
    ],
)
def test_dry_run_names_row_and_column_of_error(client, line, expected_column, expected_code):
    response = import_file(client, ClubFactory(), CLEAN_FILE + line, dryRun=True)

    [error] = response.json["errors"]
    assert (error["row"], error["column"], error["code"]) == (5, expected_column, expected_code)


def test_date_order_resolves_ambiguous_dates(client):
    import_file(client, ClubFactory(), "Name,DOB\nBen,03/04/2009", dateOrder="month_first")

    assert list_imported_members()[0].date_of_birth == date(2009, 3, 4)


def test_import_never_attaches_account_by_email(client):
    account = UserFactory(name="Ida Müller", email="family@example.org")

    import_file(client, ClubFactory(), CLEAN_FILE)

    assert client.get("/memberships", user=account).json == []


def test_import_updates_managed_person_without_clearing_values(client):
    membership = ManagedMembershipFactory(
        user__name="Ida", user__date_of_birth=None, user__phone="123"
    )

    import_file(client, membership.club, "Name,DOB,Phone\nIda,2009-12-31,")

    assert (membership.user.date_of_birth, membership.user.phone) == (date(2009, 12, 31), "123")


def test_import_changes_only_membership_dates_of_person_with_login(client):
    membership = MembershipFactory(user__name="Ida")

    import_file(client, membership.club, "Name,Phone,Role,Expires\nIda,123,coach,2027-12-31")

    assert (membership.user.phone, membership.roles) == ("", ["athlete"])
    assert membership.expires_on == date(2027, 12, 31)


def test_import_fills_existing_and_new_groups(client):
    club = GroupFactory(name="Juniors").club

    import_file(client, club, "Name,Group\nIda,JUNIORS\nJan,Pistol\nKim,pistol")

    groups = db.session.scalars(select(Group))
    assert {group.name: len(group.members) for group in groups} == {"Juniors": 1, "Pistol": 2}


@pytest.mark.parametrize("language", ["en", "de", "fr", "es"])
def test_template_imports_in_every_language(client, language):
    template = client.get(
        "/member-import-template.csv", headers={"Accept-Language": language}, user=UserFactory()
    ).data

    response = import_file(client, ClubFactory(), template + b"Ida,Berg")

    assert (response.json["preview"][0]["name"], response.json["ignoredColumns"]) == (
        "Ida Berg",
        [],
    )


def test_import_statement_count_is_independent_of_row_count(client):
    def count_statements(row_count):
        lines = [
            f"Member {index},{'2001-01-01' if index % 2 else ''},Squad {index}"
            for index in range(row_count)
        ]
        with record_statements() as statements:
            import_file(client, ClubFactory(), "\n".join(["Name,DOB,Group", *lines]))
        return len(statements)

    assert count_statements(40) == count_statements(2)


def test_dry_run_names_first_row_beyond_group_size_limit(client):
    lines = [f"Member {index},Adults" for index in range(201)]

    response = import_file(client, ClubFactory(), "\n".join(["Name,Group", *lines]), dryRun=True)

    assert [(error["row"], error["code"]) for error in response.json["errors"]] == [
        (202, "member_group_full")
    ]
