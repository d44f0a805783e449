from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BindParameter, Select, Subquery, func, select

from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState


def select_score_totals(
    tournament_ids: Collection[UUID] | Select[UUID] | BindParameter[UUID],
) -> Subquery:
    """Aggregate the current scores, after penalties, into one row per tournament and athlete.

    The columns are `tournament_id`, `user_id`, `total_tenths`, `series_count`, `inner_tens`,
    `penalty_tenths`, and the parallel arrays `series_numbers` and `series_tenths`.
    """
    deductions = (
        select(
            Penalty.tournament_id,
            Penalty.user_id,
            Penalty.series,
            func.sum(Penalty.deduction_tenths).cast(Penalty.deduction_tenths.type).label("tenths"),
        )
        .where(Penalty.tournament_id.in_(tournament_ids))
        .group_by(Penalty.tournament_id, Penalty.user_id, Penalty.series)
        .subquery()
    )
    net_tenths = func.greatest(0, ScoreEntry.score_tenths - func.coalesce(deductions.c.tenths, 0))
    return (
        select(
            ScoreEntry.tournament_id,
            ScoreEntry.user_id,
            func.sum(net_tenths).label("total_tenths"),
            func.count().label("series_count"),
            func.sum(ScoreEntry.inner_tens).label("inner_tens"),
            func.sum(deductions.c.tenths).label("penalty_tenths"),
            func.array_agg(ScoreEntry.series).label("series_numbers"),
            func.array_agg(net_tenths).label("series_tenths"),
        )
        .outerjoin(
            deductions,
            (deductions.c.tournament_id == ScoreEntry.tournament_id)
            & (deductions.c.user_id == ScoreEntry.user_id)
            & (deductions.c.series == ScoreEntry.series),
        )
        .where(ScoreEntry.tournament_id.in_(tournament_ids), ScoreEntry.state == ScoreState.CURRENT)
        .group_by(ScoreEntry.tournament_id, ScoreEntry.user_id)
        .subquery()
    )
