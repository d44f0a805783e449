from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update

from tenring.core.schemas import format_instant
from tenring.extensions import db
from tenring.messaging.blocks import list_blocked_people
from tenring.messaging.messages import erase_messages
from tenring.messaging.models import ContentReport, InviteResponse, Message, ThreadState, UserBlock
from tenring.tournaments.models import Tournament

DELETION_POLICIES = {
    "threads": "Direct threads stay for the other party, with the person anonymized.",
    "messages": "The content is erased; an empty row keeps the thread's sequence.",
    "thread_states": "Deleted.",
    "invite_responses": "Deleted.",
    "user_blocks": "Deleted in both directions.",
    "content_reports": (
        "Reports of the person's content are deleted; those that they filed or resolved stay, "
        "anonymized and without their note."
    ),
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    messages = db.session.execute(
        select(Message.thread_id, Message.created_at, Message.body)
        .where(Message.sender_id == user_id, ~Message.is_deleted)
        .order_by(Message.created_at)
    )
    answers = db.session.execute(
        select(Tournament.name, InviteResponse.answer)
        .join_from(InviteResponse, Message)
        .join(Tournament)
        .where(InviteResponse.user_id == user_id)
    )
    reports = db.session.scalars(select(ContentReport).where(ContentReport.reporter_id == user_id))
    return {
        "messages": [
            {"threadId": str(thread_id), "sentAt": format_instant(sent_at), "body": body}
            for thread_id, sent_at, body in messages
        ],
        "invitationAnswers": [{"tournament": name, "answer": answer} for name, answer in answers],
        "blockedPeople": [user.name for user in list_blocked_people(user_id)],
        "contentReports": [{"reason": report.reason, "note": report.note} for report in reports],
    }


def delete_personal_data(user_id: UUID) -> None:
    erase_messages(Message.sender_id == user_id)
    db.session.execute(delete(ThreadState).where(ThreadState.user_id == user_id))
    db.session.execute(delete(InviteResponse).where(InviteResponse.user_id == user_id))
    db.session.execute(delete(UserBlock).where(UserBlock.blocker_id == user_id))
    db.session.execute(delete(UserBlock).where(UserBlock.blocked_id == user_id))
    db.session.execute(delete(ContentReport).where(ContentReport.author_id == user_id))
    db.session.execute(update(ContentReport).filter_by(reporter_id=user_id).values(note=""))
