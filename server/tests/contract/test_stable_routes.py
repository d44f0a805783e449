"""The routes whose request and response fields other clients may rely on."""

from io import BytesIO
from uuid import uuid4

import pytest
import time_machine

from tests.auth.factories import sign_in
from tests.contract.api_club import NOW, ApiClub
from tests.uploads.files import PDF_CONTENT

SCORE_FILE = "Name,S1\nIda Berg,101.5\nJon Falk,99.0\n"


@pytest.fixture
def api(client):
    with time_machine.travel(NOW):
        yield ApiClub(client)


def pick_fields(values, *names):
    return tuple(values[name] for name in names)


def build_order_body(product, quantity):
    return {"id": uuid4(), "lines": [{"productId": product["id"], "quantity": quantity}]}


def test_sign_up_returns_tokens_and_user(api):
    assert all(
        [*pick_fields(api.session, "accessToken", "refreshToken"), api.session["user"]["id"]]
    )


def test_login_returns_tokens_and_user(client, api):
    session = sign_in(client, "elena@example.org").json

    assert all(pick_fields(session, "accessToken", "refreshToken"))
    assert session["user"]["id"] == api.session["user"]["id"]


def test_current_user_has_id_and_name(api):
    user = api.send_request("GET", "/users/me")

    assert pick_fields(user, "id", "name") == (api.session["user"]["id"], "Elena Costa")


def test_new_club_has_id_and_invite_code(api):
    assert all(pick_fields(api.club, "id", "inviteCode"))


def test_invite_code_gives_athlete_role(api):
    assert api.join_as_new_user()["roles"] == ["athlete"]


def test_membership_update_returns_roles(api):
    membership_id = api.join_as_new_user()["id"]

    membership = api.send_request("PATCH", f"/memberships/{membership_id}", {"roles": ["coach"]})

    assert pick_fields(membership, "id", "roles") == (membership_id, ["coach"])


def test_opening_hours_return_periods(api):
    periods = api.set_opening_hours()["periods"]

    assert periods == [{"weekday": 2, "opensAt": "09:00", "closesAt": "24:00"}]


def test_new_lane_has_id(api):
    assert api.create_lane()["id"]


def test_availability_lists_slots_and_reservations_without_names(api):
    body = api.build_booking_body()
    api.send_request("POST", "/bookings", body)

    grid = api.send_request("GET", f"/clubs/{api.club['id']}/availability?date=2027-03-02")

    [lane] = grid["lanes"]
    [reservation] = lane["reservations"]
    assert pick_fields(grid["slots"][0], "start", "end") == (
        "2027-03-02T08:00:00Z",
        "2027-03-02T08:30:00Z",
    )
    assert pick_fields(lane, "id", "ineligibilityReasons") == (body["laneId"], [])
    assert pick_fields(reservation, "start", "end", "isOwn") == (body["start"], body["end"], True)
    assert "Elena" not in str(grid)


def test_free_booking_is_confirmed(api):
    booking = api.send_request("POST", "/bookings", api.build_booking_body())

    assert booking["status"] == "confirmed"


def test_overlapping_booking_is_a_conflict(api):
    body = api.build_booking_body()
    api.send_request("POST", "/bookings", body)

    response = api.open_request("POST", "/bookings", body | {"id": uuid4()})

    assert (response.status_code, response.json["code"]) == (409, "booking_conflict")


@pytest.mark.parametrize(
    "optional_fields", [{}, {"seriesCount": 4, "tieBreak": "countback", "divisions": ["Open"]}]
)
def test_new_tournament_is_a_draft(api, optional_fields):
    assert api.create_tournament(**optional_fields)["status"] == "draft"


def test_published_tournament_is_open(api):
    assert api.publish_tournament()["status"] == "open"


@pytest.mark.parametrize("divisions", [[], ["Juniors", "Seniors"]])
def test_free_registration_is_confirmed(api, divisions):
    tournament = api.publish_tournament(divisions=divisions)

    assert api.create_registration(tournament)["status"] == "confirmed"


def test_registration_is_readable(api):
    registration_id = api.create_registration(api.publish_tournament(feeCents=2500))["id"]

    registration = api.send_request("GET", f"/registrations/{registration_id}")

    assert registration["status"] == "pending_payment"


def test_withdrawal_returns_status(api):
    registration_id = api.create_registration(api.publish_tournament())["id"]

    registration = api.send_request("POST", f"/registrations/{registration_id}/withdraw")

    assert registration["status"] == "withdrawn"


def test_standings_show_saved_score(api):
    tournament = api.create_scored_tournament()

    standings = api.send_request("GET", f"/tournaments/{tournament['id']}/standings")

    [row] = standings["rows"]
    assert standings["standingsVersion"] > 0
    assert pick_fields(row, "rank", "name", "status") == (1, "Elena Costa", None)
    assert (row["seriesScores"][0], row["total"], row["innerTens"]) == (103.4, 103.4, 7)


def test_ticker_lists_leaders_and_latest_scores(api):
    tournament = api.create_scored_tournament()

    ticker = api.send_request("GET", f"/tournaments/{tournament['id']}/ticker")

    assert (ticker["leaders"][0]["name"], ticker["latestScores"][0]["score"]) == (
        "Elena Costa",
        103.4,
    )


def test_import_preview_reports_row_errors(api):
    preview = api.import_scores(api.publish_tournament(), SCORE_FILE, "dryRun=true")

    assert (preview["rowCount"], [error["row"] for error in preview["errors"]]) == (2, [2, 3])


def test_import_enters_unknown_names_as_guests(api):
    result = api.import_scores(api.publish_tournament(), SCORE_FILE, "createGuests=true")

    assert pick_fields(result, "newScoreCount", "errors") == (2, [])


def test_generated_bracket_is_readable(api):
    tournament = api.publish_tournament(format="bracket")
    api.import_scores(tournament, SCORE_FILE, "createGuests=true")
    path = f"/tournaments/{tournament['id']}/bracket"

    [match] = api.send_request("POST", path, {"qualifierCount": 2})["matches"]

    assert pick_fields(match, "round", "slot", "seedA", "seedB") == (1, 1, 1, 2)
    assert api.send_request("GET", path)["matches"][0]["id"] == match["id"]


def test_new_product_has_id(api):
    assert api.create_product()["id"]


def test_new_order_awaits_payment(api):
    order = api.send_request("POST", "/orders", build_order_body(api.create_product(), 1))

    assert order["status"] == "pending_payment"


def test_order_above_stock_is_a_conflict(api):
    response = api.open_request("POST", "/orders", build_order_body(api.create_product(), 2))

    assert (response.status_code, response.json["code"]) == (409, "out_of_stock")


def test_payment_returns_status_and_amount(api):
    booking = api.send_request("POST", "/bookings", api.build_booking_body(fee_cents=800))
    body = {"id": uuid4(), "purpose": "booking", "referenceId": booking["id"], "method": "manual"}

    payment = api.send_request("POST", "/payments", body)

    assert pick_fields(payment, "status", "amountCents") == ("approved", 800)


def test_upload_returns_id_and_url(client, api):
    upload = api.send_request("POST", "/uploads", data={"file": (BytesIO(PDF_CONTENT), "a.pdf")})

    assert upload["id"]
    assert client.get(upload["url"]).data == PDF_CONTENT


@pytest.mark.parametrize(("suffix", "mimetype"), [("", "application/json"), (".csv", "text/csv")])
def test_report_is_json_or_csv(api, suffix, mimetype):
    query = {"clubId": api.club["id"], "startDate": "2027-02-01", "endDate": "2027-03-01"}

    response = api.open_request("GET", f"/reports/revenue{suffix}", query_string=query)

    assert (response.status_code, response.mimetype) == (200, mimetype)


def test_health_needs_no_session(client):
    assert client.get("/health").status_code == 200
