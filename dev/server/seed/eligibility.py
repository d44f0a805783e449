from datetime import UTC, datetime, timedelta

from seed.club import DemoClub
from seed.document_images import draw_card
from seed.files import store_image
from seed.waivers import seed_waivers
from tenring.clubs.models import CertificationType
from tenring.eligibility.models import Certification, DocumentStatus, License, LicenseReview
from tenring.extensions import db
from tenring.users.models import User

ISSUER = "National Shooting Federation"


def seed_eligibility(demo: DemoClub) -> None:
    seed_waivers(demo)
    _seed_licenses(demo)
    _seed_certifications(demo)
    db.session.flush()


def _seed_licenses(demo: DemoClub) -> None:
    pending_holders = demo.adults[9:12]
    remaining_days_by_holder = {demo.athlete: -3, demo.adults[3]: 18}
    for holder in [demo.organizer, demo.coach, demo.junior, *demo.adults]:
        remaining_days = remaining_days_by_holder.get(holder, demo.random.randint(120, 700))
        license = License(
            user=holder,
            number=f"NSF-{demo.random.randint(200_000, 299_999)}",
            issuer=ISSUER,
            expires_on=demo.club.today + timedelta(days=remaining_days),
            submitted_at=datetime.now(UTC) - timedelta(hours=demo.random.randint(5, 90)),
        )
        if holder.has_login or holder in pending_holders:
            _attach_card(license)
        if holder not in pending_holders:
            license.reviews = [
                LicenseReview(
                    club_id=demo.club.id,
                    status=DocumentStatus.VERIFIED,
                    reviewer=demo.organizer,
                    reviewed_at=license.submitted_at,
                )
            ]
        db.session.add(license)


def _attach_card(license: License) -> None:
    details = {
        "Athlete": license.user.name,
        "License number": license.number,
        "Valid until": f"{license.expires_on:%d %b %Y}",
    }
    license.file = store_image(license.user, "license.jpg", draw_card(ISSUER, "#1B3A63", details))


def _seed_certifications(demo: DemoClub) -> None:
    for holder in [demo.organizer, *demo.adults, *demo.juniors[:-2]]:
        _add_sign_off(demo, holder, demo.safety_certification)
    for holder in [demo.organizer, demo.junior, *demo.adults[1:12]]:
        _add_sign_off(demo, holder, demo.smallbore_certification)

    holder = demo.adults[13]
    issued_on = demo.club.today - timedelta(days=9)
    details = {
        "Awarded to": holder.name,
        "Course": demo.smallbore_certification.name,
        "Completed": f"{issued_on:%d %b %Y}",
    }
    card = draw_card("Regional Coaching Academy", "#1F5C3F", details)
    db.session.add(
        Certification(
            user=holder,
            certification_type=demo.smallbore_certification,
            issued_on=issued_on,
            file=store_image(holder, "certificate.jpg", card),
            created_at=datetime.now(UTC) - timedelta(hours=3),
        )
    )


def _add_sign_off(demo: DemoClub, holder: User, certification_type: CertificationType) -> None:
    issued_on = demo.club.today - timedelta(days=demo.random.randint(30, 190))
    db.session.add(
        Certification(
            user=holder,
            certification_type=certification_type,
            issued_on=issued_on,
            expires_on=issued_on + timedelta(days=730),
            is_sign_off=True,
            review_status=DocumentStatus.VERIFIED,
            reviewer=demo.coach,
        )
    )
