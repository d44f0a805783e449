"""What waits for a member's decision, by role."""

from dataclasses import dataclass
from datetime import datetime

from tenring.clubs.guardians import count_guardian_requests
from tenring.clubs.models import Membership, Role
from tenring.eligibility.documents.verification_queue import get_verification_summary
from tenring.logistics.summary import LogisticsProgress, list_open_checklists
from tenring.marketplace.order_lists import count_orders_needing_action
from tenring.messaging.content_reports import count_open_reports
from tenring.payments.summary import get_open_payment_totals
from tenring.tournaments.permissions import is_club_organizer

MAX_CHECKLIST_COUNT = 3


@dataclass
class OpenWork:
    checklists: list[LogisticsProgress]
    document_count: int = 0
    oldest_document_at: datetime | None = None
    guardian_request_count: int = 0
    payment_count: int = 0
    content_report_count: int = 0
    order_count: int = 0


def get_open_work(membership: Membership) -> OpenWork:
    club = membership.club
    work = OpenWork(list_open_checklists(membership, MAX_CHECKLIST_COUNT))
    if is_club_organizer(membership):
        verification = get_verification_summary(club)
        payment_totals = get_open_payment_totals(club.id)
        work.document_count = verification.document_count
        work.oldest_document_at = verification.oldest_submitted_at
        work.guardian_request_count = count_guardian_requests(club)
        work.payment_count = payment_totals.due_count + payment_totals.refund_due_count
        work.content_report_count = count_open_reports(club.id)
    if membership.has_role(Role.SELLER):
        work.order_count = count_orders_needing_action(club.id, membership.user_id)
    return work
