import json

import pytest

from tenring.eligibility.models import SignatureMethod
from tenring.eligibility.personal_data import delete_personal_data, export_personal_data
from tests.eligibility.factories import (
    CertificationFactory,
    VerifiedLicenseFactory,
    WaiverSignatureFactory,
)
from tests.support.factories import UploadFactory, UserFactory

pytestmark = pytest.mark.usefixtures("database")


def create_athlete_with_documents():
    athlete = VerifiedLicenseFactory(number="L-42").user
    CertificationFactory(user=athlete, certification_type__name="Smallbore handling")
    WaiverSignatureFactory(user=athlete)
    return athlete


def test_export_contains_every_document():
    athlete = create_athlete_with_documents()

    data = json.loads(json.dumps(export_personal_data(athlete.id)))

    assert data["license"]["number"] == "L-42"
    assert data["certifications"][0]["name"] == "Smallbore handling"
    assert data["waiverSignatures"][0]["waiver"] == "Range safety rules"


def test_deletion_removes_every_document():
    athlete = create_athlete_with_documents()

    delete_personal_data(athlete.id)

    expected_data = {"license": None, "certifications": [], "waiverSignatures": []}
    assert export_personal_data(athlete.id) == expected_data


def test_signature_for_child_stays_without_name_and_drawing(database):
    signature = WaiverSignatureFactory(signer=UserFactory(), file=UploadFactory())

    delete_personal_data(signature.signer_id)

    database.refresh(signature)
    assert (signature.signed_name, signature.file_id) == ("", None)


def test_paper_form_outlives_organizer_who_recorded_it(database):
    signature = WaiverSignatureFactory(
        signer=UserFactory(), method=SignatureMethod.PAPER, signed_name="Claire Martin"
    )

    delete_personal_data(signature.signer_id)

    database.refresh(signature)
    assert signature.signed_name == "Claire Martin"
