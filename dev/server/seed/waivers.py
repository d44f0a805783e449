from datetime import timedelta

from seed.club import DemoClub
from seed.document_images import draw_signature, draw_waiver
from seed.files import store_image
from tenring.eligibility.models import (
    SignatureMethod,
    WaiverSignature,
    WaiverTemplate,
    WaiverVersion,
)
from tenring.extensions import db
from tenring.uploads.models import Upload
from tenring.users.models import User

SAFETY_CLAUSES = [
    "I follow every instruction of the range officer at once, and stop on the command STOP.",
    "I keep the muzzle pointing at the targets, and load only on the firing point.",
    "A safety flag stays in the action whenever I am not shooting.",
    "I never go forward of the firing line until the range is declared safe.",
    "I wear eye and ear protection on the 25 m and 50 m ranges.",
    "I do not shoot under the influence of alcohol or of medicine that affects my judgement.",
    "I report every fault, injury and near miss to the range officer on the same day.",
    "I refill air cylinders only at the filling station, and only within their test date.",
]
LIABILITY_CLAUSES = [
    "I take part in training and competitions at my own risk.",
    "I am responsible for damage that I cause to targets and range equipment.",
    "The club is not liable for equipment that I leave on its premises.",
    "In an emergency, the club may arrange first aid and call my emergency contact.",
]
PHOTO_CLAUSES = [
    "The club may photograph and film me at training and competitions.",
    "It may use these pictures in live streams, on its website and in the local press.",
    "I can withdraw this consent at any time by writing to the club.",
]


def seed_waivers(demo: DemoClub) -> None:
    safety_rules = _create_template(demo, "Range safety rules", SAFETY_CLAUSES, [700, 320, 12])
    liability = _create_template(demo, "Liability release", LIABILITY_CLAUSES, [500])
    photo_consent = _create_template(demo, "Photo and video consent", PHOTO_CLAUSES, [400])
    liability.valid_months = 24
    photo_consent.valid_months = None
    photo_consent.is_required = False
    db.session.flush()

    drawing = store_image(demo.organizer, "signature.png", draw_signature(demo.random))
    unsigned_athletes = [demo.athlete, *demo.adults[-2:], demo.juniors[-1]]
    for index, athlete in enumerate([demo.organizer, demo.coach, *demo.adults, *demo.juniors]):
        is_outdated = athlete in unsigned_athletes
        _add_signature(demo, safety_rules.versions[1 if is_outdated else 0], athlete, drawing)
        _add_signature(demo, liability.versions[0], athlete, drawing)
        if index % 3 != 2:
            _add_signature(demo, photo_consent.versions[0], athlete, drawing)


def _create_template(
    demo: DemoClub, title: str, clauses: list[str], version_ages_days: list[int]
) -> WaiverTemplate:
    """Each version adds one clause to its predecessor."""
    club = demo.club
    versions = []
    for version, age_days in enumerate(version_ages_days, start=1):
        clause_count = len(clauses) - len(version_ages_days) + version
        image = draw_waiver(club.name, title, version, clauses[:clause_count])
        file_name = f"{title.lower().replace(' ', '-')}-v{version}.pdf"
        versions.append(
            WaiverVersion(
                version=version,
                file=store_image(demo.organizer, file_name, image),
                published_at=club.get_day_start(club.today - timedelta(days=age_days)),
            )
        )
    template = WaiverTemplate(
        club=club,
        title=title,
        version=len(versions),
        valid_months=12,
        versions=versions[::-1],
        created_at=versions[0].published_at,
    )
    db.session.add(template)
    return template


def _add_signature(demo: DemoClub, version: WaiverVersion, athlete: User, drawing: Upload) -> None:
    """Juniors whose guardian has no account have signed on paper."""
    signed_at = version.published_at + timedelta(days=demo.random.randint(1, 10), hours=18)
    signer = demo.guardian if athlete is demo.junior else athlete
    is_paper = signer in demo.juniors
    db.session.add(
        WaiverSignature(
            template_id=version.template_id,
            version=version.version,
            user=athlete,
            signer=demo.organizer if is_paper else signer,
            method=SignatureMethod.PAPER if is_paper else SignatureMethod.DIGITAL,
            signed_name=f"Andrea {athlete.name.split()[-1]}" if is_paper else signer.name,
            signed_on=signed_at.astimezone(demo.club.zone).date(),
            pdf_sha256=version.file.sha256,
            file=None if is_paper else drawing,
            created_at=signed_at,
        )
    )
