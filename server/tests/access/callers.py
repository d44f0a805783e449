"""The people who send every request of the access table. Combine them with `|`."""

from enum import Flag, auto


class Caller(Flag):
    ORGANIZER = auto()
    # Coaches the group of the athlete and the junior, and wrote the drill.
    COACH = auto()
    # An adult who owns the personal records: booking, entry, order, documents and practice.
    ATHLETE = auto()
    # Has an approved link to the athlete.
    FOLLOWER = auto()
    # Sells the product.
    SELLER = auto()
    # A follower who is the guardian of the junior, who has a login, and the child, who has none.
    GUARDIAN = auto()
    # An athlete who is a range officer of the tournament.
    OFFICER = auto()
    # An athlete, coach and seller who is related to none of the records.
    PEER = auto()
    # The last three have every role on their membership, which must grant them nothing.
    GUEST = auto()
    SUSPENDED = auto()
    # A member of another club only.
    OUTSIDER = auto()


ORGANIZER = Caller.ORGANIZER
COACH = Caller.COACH
ATHLETE = Caller.ATHLETE
FOLLOWER = Caller.FOLLOWER
SELLER = Caller.SELLER
GUARDIAN = Caller.GUARDIAN
OFFICER = Caller.OFFICER
PEER = Caller.PEER
GUEST = Caller.GUEST
SUSPENDED = Caller.SUSPENDED
OUTSIDER = Caller.OUTSIDER

NOBODY = Caller(0)
OFFICIALS = ORGANIZER | OFFICER
STAFF = ORGANIZER | COACH | PEER
SELLERS = ORGANIZER | SELLER | PEER
PARTICIPANTS = ORGANIZER | COACH | ATHLETE | SELLER | OFFICER | PEER
MEMBERS = PARTICIPANTS | FOLLOWER | GUARDIAN
EVERYONE = MEMBERS | GUEST | SUSPENDED | OUTSIDER
