import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random

from tenring.auth.passwords import hash_password
from tenring.clubs.models import AthleteLink, CertificationType, Club, Group, Membership, Role
from tenring.extensions import db
from tenring.users.models import User

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_bytes())

ADULT_NAMES = (
    "Mira Lindqvist, Anika Rao, Jonas Weber, Tomás Ferreira, Sofia Novak, Henrik Dahl, "
    "Yuki Tanaka, Amara Okafor, Lukas Müller, Inès Moreau, Viktor Horvat, Priya Nair, "
    "Oscar Nyström, Greta Hoffmann, Mateo Álvarez, Hannah Brandt, Piotr Zieliński, Nora Jansen, "
    "Emre Yılmaz, Lucia Romano, Felix Baumann, Chloé Girard, Andrei Popescu, Freya Walsh, "
    "Maximiliane von Hohenberg-Schwarzenfelde, Karim Mansour, Eva Svobodová"
)
JUNIOR_NAMES = (
    "Mia Schneider, Noah Petersen, Zoe Lambert, Elias Kovač, Lina Haas, Finn Larsen, "
    "Aylin Demir, Ben Fischer, Carla Ruiz, Theo Marchand, Ida Berg"
)


@dataclass(frozen=True)
class DemoClub:
    club: Club
    random: Random
    # The people with a test login.
    organizer: User
    coach: User
    athlete: User
    follower: User
    seller: User
    guardian: User
    junior: User
    # `adults` starts with `athlete`, and `juniors` with `junior`.
    adults: list[User]
    juniors: list[User]
    performance_squad: Group
    junior_squad: Group
    safety_certification: CertificationType
    smallbore_certification: CertificationType


def seed_club() -> DemoClub:
    random = Random(10)
    club = Club(name="Northgate Rifle Club", timezone="Europe/Berlin", currency="EUR")
    password_hash = hash_password(LOGINS["password"])

    def add_member(name: str, age: int, roles: list[Role], login: str | None = None) -> User:
        user = User(
            name=name,
            date_of_birth=club.today - timedelta(days=age * 365 + random.randint(30, 330)),
            email=LOGINS["emails"][login] if login else None,
            password_hash=password_hash if login else None,
        )
        member_since = club.today - timedelta(days=random.randint(200, 1500))
        db.session.add(Membership(club=club, user=user, roles=roles, member_since=member_since))
        return user

    coach = add_member("Daniel Weber", 47, [Role.COACH], "coach")
    adults = [add_member("Elena Costa", 24, [Role.ATHLETE], "athlete")]
    adults += [
        add_member(name, random.randint(19, 58), [Role.ATHLETE]) for name in ADULT_NAMES.split(", ")
    ]
    juniors = [add_member("Leo Martin", 15, [Role.ATHLETE], "junior")]
    juniors += [
        add_member(name, random.randint(12, 16), [Role.ATHLETE])
        for name in JUNIOR_NAMES.split(", ")
    ]
    demo = DemoClub(
        club=club,
        random=random,
        organizer=add_member("Marta Keller", 52, [Role.ORGANIZER, Role.ATHLETE], "organizer"),
        coach=coach,
        athlete=adults[0],
        follower=add_member("Paolo Costa", 58, [Role.FOLLOWER], "follower"),
        seller=add_member("Samir Haddad", 39, [Role.SELLER], "seller"),
        guardian=add_member("Claire Martin", 44, [Role.FOLLOWER], "guardian"),
        junior=juniors[0],
        adults=adults,
        juniors=juniors,
        performance_squad=Group(
            club=club, coach=coach, name="Performance squad", members=adults[:8]
        ),
        junior_squad=Group(club=club, coach=coach, name="Junior squad", members=juniors),
        safety_certification=CertificationType(club=club, name="Range safety induction"),
        smallbore_certification=CertificationType(club=club, name="Smallbore handling"),
    )
    db.session.add_all(
        [
            demo.performance_squad,
            demo.junior_squad,
            demo.safety_certification,
            demo.smallbore_certification,
        ]
    )
    _link_families(demo)
    db.session.flush()
    return demo


def _link_families(demo: DemoClub) -> None:
    for follower, athlete in ((demo.follower, demo.athlete), (demo.guardian, demo.junior)):
        db.session.add(
            AthleteLink(
                club=demo.club,
                follower=follower,
                athlete=athlete,
                is_guardian=follower is demo.guardian,
                approved_at=datetime.now(UTC),
            )
        )
