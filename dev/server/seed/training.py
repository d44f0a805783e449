from datetime import timedelta

from seed.club import DemoClub
from seed.drills import seed_drills
from seed.practice import seed_practice
from tenring.extensions import db
from tenring.training.models import AttendanceRecord, AttendanceStatus

ROLL_CALL_COUNT = 14


def seed_training(demo: DemoClub) -> None:
    seed_practice(demo)
    _seed_attendance(demo)
    seed_drills(demo)
    db.session.flush()


def _seed_attendance(demo: DemoClub) -> None:
    """Both squads train twice a week. One athlete has missed the last three evenings."""
    absent_athlete = demo.adults[4]
    for group in (demo.performance_squad, demo.junior_squad):
        for index in range(ROLL_CALL_COUNT):
            day = demo.club.today - timedelta(days=2 + index * 7 // 2)
            for athlete in group.members:
                [status] = demo.random.choices(list(AttendanceStatus), [86, 7, 7])
                if athlete is absent_athlete and index < 3:
                    status = AttendanceStatus.ABSENT
                db.session.add(
                    AttendanceRecord(group_id=group.id, date=day, user_id=athlete.id, status=status)
                )
