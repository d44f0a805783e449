"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_clubs_invite_code")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "es", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(
        op.f("ix_mail_outbox_next_attempt_at"), "mail_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sign_in_codes_code_hash")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_table(
        "booking_policies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("horizon_days", sa.Integer(), nullable=False),
        sa.Column("max_upcoming_bookings", sa.Integer(), nullable=True),
        sa.Column("refund_cutoff_hours", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_booking_policies_club_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_policies")),
        sa.UniqueConstraint("club_id", name=op.f("uq_booking_policies_club_id")),
    )
    op.create_table(
        "certification_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_certification_types_club_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certification_types")),
        sa.UniqueConstraint("club_id", "name", name=op.f("uq_certification_types_club_id_name")),
    )
    op.create_table(
        "club_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "es", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "ready",
                "failed",
                name="clubexportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_club_exports_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_exports")),
    )
    op.create_index(op.f("ix_club_exports_club_id"), "club_exports", ["club_id"], unique=False)
    op.create_table(
        "lane_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_weekly", sa.Boolean(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column("starts_at", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.Integer(), nullable=False),
        sa.Column("reserved_through", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "0 <= starts_at AND starts_at < ends_at AND ends_at <= 1440",
            name=op.f("ck_lane_blocks_within_one_day"),
        ),
        sa.CheckConstraint("first_date <= last_date", name=op.f("ck_lane_blocks_dates_ordered")),
        sa.CheckConstraint(
            "is_weekly OR last_date IS NOT NULL", name=op.f("ck_lane_blocks_one_off_ends")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_lane_blocks_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lane_blocks")),
    )
    op.create_index(op.f("ix_lane_blocks_club_id"), "lane_blocks", ["club_id"], unique=False)
    op.create_table(
        "lanes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "discipline",
            sa.Enum(
                "air_rifle_10m",
                "air_pistol_10m",
                "pistol_25m",
                "rifle_prone_50m",
                "rifle_three_positions_50m",
                "other_decimal",
                "other_integer",
                name="disciplinekey",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("fee_cents >= 0", name=op.f("ck_lanes_fee_not_negative")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_lanes_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lanes")),
    )
    op.create_index(op.f("ix_lanes_club_id"), "lanes", ["club_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "tournaments",
                "training",
                "messages",
                "payments",
                "orders",
                "club",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("titles", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bodies", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_notifications_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_club_id"), "notifications", ["club_id"], unique=False)
    op.create_table(
        "opening_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.Integer(), nullable=False),
        sa.Column("closes_at", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "0 <= opens_at AND opens_at < closes_at AND closes_at <= 1440",
            name=op.f("ck_opening_periods_within_one_day"),
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_opening_periods_iso_weekday")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_opening_periods_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opening_periods")),
    )
    op.create_index(
        op.f("ix_opening_periods_club_id"), "opening_periods", ["club_id"], unique=False
    )
    op.create_table(
        "payment_settings",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("is_manual_enabled", sa.Boolean(), nullable=False),
        sa.Column("account_holder", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_payment_settings_club_id")
        ),
        sa.PrimaryKeyConstraint("club_id", name=op.f("pk_payment_settings")),
    )
    op.create_table(
        "tournaments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "discipline",
            sa.Enum(
                "air_rifle_10m",
                "air_pistol_10m",
                "pistol_25m",
                "rifle_prone_50m",
                "rifle_three_positions_50m",
                "other_decimal",
                "other_integer",
                name="disciplinekey",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "format",
            sa.Enum("ranking", "bracket", name="tournamentformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("series_count", sa.Integer(), nullable=False),
        sa.Column(
            "tie_break",
            sa.Enum("inner_tens", "countback", name="tiebreak", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("divisions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("registration_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "closed",
                "running",
                "finished",
                "cancelled",
                name="tournamentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("standings_version", sa.Integer(), nullable=False),
        sa.Column("has_scores", sa.Boolean(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=True),
        sa.Column("entry_token", sa.Text(), nullable=False),
        sa.Column("schedule_published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_tournaments_capacity_positive")),
        sa.CheckConstraint("fee_cents >= 0", name=op.f("ck_tournaments_fee_not_negative")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_tournaments_dates_ordered")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_tournaments_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournaments")),
        sa.UniqueConstraint("entry_token", name=op.f("uq_tournaments_entry_token")),
        sa.UniqueConstraint("public_token", name=op.f("uq_tournaments_public_token")),
    )
    op.create_index(
        op.f("ix_tournaments_club_id_start_date"),
        "tournaments",
        ["club_id", "start_date"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "es", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("emergency_contact_name", sa.Text(), nullable=False),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["uploads.id"], name=op.f("fk_users_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "waiver_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("valid_months", sa.Integer(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "valid_months > 0", name=op.f("ck_waiver_templates_valid_months_positive")
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_waiver_templates_club_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiver_templates")),
    )
    op.create_index(
        op.f("ix_waiver_templates_club_id"), "waiver_templates", ["club_id"], unique=False
    )
    op.create_table(
        "athlete_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("is_guardian", sa.Boolean(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_organizer_approval", sa.Boolean(), nullable=False),
        sa.Column("has_athlete_approval", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_athlete_links_athlete_id")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_athlete_links_club_id")),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_athlete_links_follower_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_athlete_links")),
        sa.UniqueConstraint(
            "follower_id",
            "club_id",
            "athlete_id",
            name=op.f("uq_athlete_links_follower_id_club_id_athlete_id"),
        ),
    )
    op.create_index(
        op.f("ix_athlete_links_athlete_id"), "athlete_links", ["athlete_id"], unique=False
    )
    op.create_index(op.f("ix_athlete_links_club_id"), "athlete_links", ["club_id"], unique=False)
    op.create_table(
        "blocked_lanes",
        sa.Column("block_id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["block_id"],
            ["lane_blocks.id"],
            name=op.f("fk_blocked_lanes_block_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["lane_id"], ["lanes.id"], name=op.f("fk_blocked_lanes_lane_id")),
        sa.PrimaryKeyConstraint("block_id", "lane_id", name=op.f("pk_blocked_lanes")),
    )
    op.create_index(op.f("ix_blocked_lanes_lane_id"), "blocked_lanes", ["lane_id"], unique=False)
    op.create_table(
        "certifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("certification_type_id", sa.Uuid(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("is_sign_off", sa.Boolean(), nullable=False),
        sa.Column(
            "review_status",
            sa.Enum(
                "verified",
                "pending",
                "rejected",
                "expired",
                name="documentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("review_note", sa.Text(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "expires_on >= issued_on", name=op.f("ck_certifications_expiry_not_before_issue")
        ),
        sa.ForeignKeyConstraint(
            ["certification_type_id"],
            ["certification_types.id"],
            name=op.f("fk_certifications_certification_type_id"),
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["uploads.id"], name=op.f("fk_certifications_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_certifications_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_certifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certifications")),
    )
    op.create_index(
        op.f("ix_certifications_certification_type_id_review_status"),
        "certifications",
        ["certification_type_id", "review_status"],
        unique=False,
    )
    op.create_index(op.f("ix_certifications_file_id"), "certifications", ["file_id"], unique=False)
    op.create_index(op.f("ix_certifications_user_id"), "certifications", ["user_id"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("lane_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tournament_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_override", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_check_ins_club_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_check_ins_created_by_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint(
            "club_id", "day", "user_id", name=op.f("uq_check_ins_club_id_day_user_id")
        ),
    )
    op.create_index(
        op.f("ix_check_ins_club_id_created_at_id"),
        "check_ins",
        ["club_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_check_ins_user_id"), "check_ins", ["user_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
        sa.UniqueConstraint(
            "refresh_token_hash", name=op.f("uq_device_sessions_refresh_token_hash")
        ),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "drills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("video_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_drills_author_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_drills_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drills")),
    )
    op.create_index(op.f("ix_drills_author_id"), "drills", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_drills_club_id_created_at_id"),
        "drills",
        ["club_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "federated_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_federated_identities_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_federated_identities")),
        sa.UniqueConstraint(
            "issuer", "subject", name=op.f("uq_federated_identities_issuer_subject")
        ),
    )
    op.create_index(
        op.f("ix_federated_identities_user_id"), "federated_identities", ["user_id"], unique=False
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_groups_club_id")),
        sa.ForeignKeyConstraint(["coach_id"], ["users.id"], name=op.f("fk_groups_coach_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_club_id"), "groups", ["club_id"], unique=False)
    op.create_index(op.f("ix_groups_coach_id"), "groups", ["coach_id"], unique=False)
    op.create_table(
        "inbox_entries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_inbox_entries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id")),
        sa.PrimaryKeyConstraint("notification_id", "user_id", name=op.f("pk_inbox_entries")),
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_created_at_notification_id"),
        "inbox_entries",
        ["user_id", "created_at", "notification_id"],
        unique=False,
    )
    op.create_table(
        "lane_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "member",
                "licensed",
                "certification",
                name="lanerulekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("certification_type_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'certification') = (certification_type_id IS NOT NULL)",
            name=op.f("ck_lane_rules_certification_has_type"),
        ),
        sa.ForeignKeyConstraint(
            ["certification_type_id"],
            ["certification_types.id"],
            name=op.f("fk_lane_rules_certification_type_id"),
        ),
        sa.ForeignKeyConstraint(
            ["lane_id"], ["lanes.id"], name=op.f("fk_lane_rules_lane_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lane_rules")),
    )
    op.create_index(
        op.f("ix_lane_rules_certification_type_id"),
        "lane_rules",
        ["certification_type_id"],
        unique=False,
    )
    op.create_index(op.f("ix_lane_rules_lane_id"), "lane_rules", ["lane_id"], unique=False)
    op.create_table(
        "licenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expiry_warned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["uploads.id"], name=op.f("fk_licenses_file_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_licenses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licenses")),
        sa.UniqueConstraint("user_id", name=op.f("uq_licenses_user_id")),
    )
    op.create_index(op.f("ix_licenses_expires_on"), "licenses", ["expires_on"], unique=False)
    op.create_index(op.f("ix_licenses_file_id"), "licenses", ["file_id"], unique=False)
    op.create_table(
        "logistics_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "permit",
                "venue",
                "equipment",
                "security",
                name="logisticscategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("due_on", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("todo", "doing", "done", name="logisticsstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_logistics_items_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_logistics_items_tournament_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logistics_items")),
    )
    op.create_index(
        op.f("ix_logistics_items_owner_id"), "logistics_items", ["owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_logistics_items_tournament_id"), "logistics_items", ["tournament_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("bracket_index", sa.Integer(), nullable=False),
        sa.Column("division", sa.Text(), nullable=True),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("round_count", sa.Integer(), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("is_bye", sa.Boolean(), nullable=False),
        sa.Column("seed_a", sa.Integer(), nullable=True),
        sa.Column("seed_b", sa.Integer(), nullable=True),
        sa.Column("athlete_a_id", sa.Uuid(), nullable=True),
        sa.Column("athlete_b_id", sa.Uuid(), nullable=True),
        sa.Column("winner_id", sa.Uuid(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lane_a_id", sa.Uuid(), nullable=True),
        sa.Column("lane_b_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "winner_id IN (athlete_a_id, athlete_b_id)", name=op.f("ck_matches_winner_is_athlete")
        ),
        sa.ForeignKeyConstraint(
            ["athlete_a_id"], ["users.id"], name=op.f("fk_matches_athlete_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["athlete_b_id"], ["users.id"], name=op.f("fk_matches_athlete_b_id")
        ),
        sa.ForeignKeyConstraint(
            ["lane_a_id"], ["lanes.id"], name=op.f("fk_matches_lane_a_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["lane_b_id"], ["lanes.id"], name=op.f("fk_matches_lane_b_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_matches_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "tournament_id",
            "bracket_index",
            "round",
            "slot",
            name=op.f("uq_matches_tournament_id_bracket_index_round_slot"),
        ),
    )
    op.create_index(op.f("ix_matches_athlete_a_id"), "matches", ["athlete_a_id"], unique=False)
    op.create_index(op.f("ix_matches_athlete_b_id"), "matches", ["athlete_b_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum(
                    "organizer",
                    "coach",
                    "athlete",
                    "follower",
                    "seller",
                    name="role",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "guest",
                "suspended",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("member_since", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_memberships_club_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("club_id", "user_id", name=op.f("uq_memberships_club_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "tournaments",
                "training",
                "messages",
                "payments",
                "orders",
                "club",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "password_reset_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_reset_tokens_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_reset_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_password_reset_tokens_user_id"), "password_reset_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "booking",
                "registration",
                "order",
                name="paymentpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reference_id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("balance", "manual", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "approved",
                "captured",
                "refunded",
                "voided",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("captured_by_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "refund_method",
            sa.Enum("balance", "manual", name="paymentmethod", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("is_refund_due", sa.Boolean(), nullable=False),
        sa.Column("repaid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("repaid_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(
            ["captured_by_id"], ["users.id"], name=op.f("fk_payments_captured_by_id")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_payments_club_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_payments_created_by_id")
        ),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_payments_payer_id")),
        sa.ForeignKeyConstraint(
            ["repaid_by_id"], ["users.id"], name=op.f("fk_payments_repaid_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by_id"], ["users.id"], name=op.f("fk_payments_reversed_by_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_payments_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_club_id_captured_at"),
        "payments",
        ["club_id", "captured_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_club_id_created_at_id"),
        "payments",
        ["club_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_club_id_status_created_at_id"),
        "payments",
        ["club_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_payer_id_created_at_id"),
        "payments",
        ["payer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_payments_provider_ref"), "payments", ["provider_ref"], unique=False)
    op.create_index(
        "ix_payments_refund_due",
        "payments",
        ["club_id"],
        unique=False,
        postgresql_where=sa.text("is_refund_due"),
    )
    op.create_index(op.f("ix_payments_seller_id"), "payments", ["seller_id"], unique=False)
    op.create_index(
        "uq_payments_active_purchase",
        "payments",
        ["reference_id", "purpose"],
        unique=True,
        postgresql_where=sa.text("status IN ('approved', 'captured')"),
    )
    op.create_table(
        "penalties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("series", sa.Integer(), nullable=False),
        sa.Column("deduction_tenths", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("deduction_tenths > 0", name=op.f("ck_penalties_deduction_positive")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_penalties_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_penalties_tournament_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_penalties_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_penalties")),
    )
    op.create_index(
        op.f("ix_penalties_tournament_id_user_id_series"),
        "penalties",
        ["tournament_id", "user_id", "series"],
        unique=False,
    )
    op.create_index(op.f("ix_penalties_user_id"), "penalties", ["user_id"], unique=False)
    op.create_table(
        "practice_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=True),
        sa.Column(
            "discipline",
            sa.Enum(
                "air_rifle_10m",
                "air_pistol_10m",
                "pistol_25m",
                "rifle_prone_50m",
                "rifle_three_positions_50m",
                "other_decimal",
                "other_integer",
                name="disciplinekey",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ongoing", "finished", name="practicestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("series_count", sa.Integer(), nullable=False),
        sa.Column("series", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total_tenths", sa.Integer(), nullable=False),
        sa.Column("shot_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lane_id"],
            ["lanes.id"],
            name=op.f("fk_practice_sessions_lane_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_practice_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_sessions")),
    )
    op.create_index(
        op.f("ix_practice_sessions_lane_id"), "practice_sessions", ["lane_id"], unique=False
    )
    op.create_index(
        op.f("ix_practice_sessions_user_id_date_created_at_id"),
        "practice_sessions",
        ["user_id", "date", "created_at", "id"],
        unique=False,
        postgresql_include=["discipline", "status", "total_tenths", "shot_count"],
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "clothing",
                "targets",
                "protection",
                "bags",
                "training_aids",
                "merchandise",
                name="productcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("low_stock_threshold", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "archived", name="productstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_archived_by_organizer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_products_price_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_stock_not_negative")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_products_club_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_products_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_club_id_status_created_at_id"),
        "products",
        ["club_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_club_id_status_price_cents_id"),
        "products",
        ["club_id", "status", "price_cents", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_seller_id_status_title_id"),
        "products",
        ["seller_id", "status", "title", "id"],
        unique=False,
    )
    op.create_table(
        "relays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_relays_period_not_empty")),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_relays_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_relays")),
        sa.UniqueConstraint("tournament_id", "number", name=op.f("uq_relays_tournament_id_number")),
    )
    op.create_table(
        "score_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("series", sa.Integer(), nullable=False),
        sa.Column("score_tenths", sa.Integer(), nullable=False),
        sa.Column("inner_tens", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "current",
                "replaced",
                "superseded",
                "late",
                name="scorestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "keypad", "import", "restore", name="scoresource", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("entered_by_id", sa.Uuid(), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "inner_tens BETWEEN 0 AND 10", name=op.f("ck_score_entries_inner_tens_in_range")
        ),
        sa.CheckConstraint(
            "score_tenths BETWEEN 0 AND 1090", name=op.f("ck_score_entries_score_in_range")
        ),
        sa.CheckConstraint("series >= 1", name=op.f("ck_score_entries_series_positive")),
        sa.ForeignKeyConstraint(
            ["entered_by_id"], ["users.id"], name=op.f("fk_score_entries_entered_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_score_entries_tournament_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_score_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_score_entries")),
    )
    op.create_index(
        op.f("ix_score_entries_tournament_id_created_at_id"),
        "score_entries",
        ["tournament_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_score_entries_user_id"), "score_entries", ["user_id"], unique=False)
    op.create_index(
        "uq_score_entries_current_score",
        "score_entries",
        ["tournament_id", "user_id", "series"],
        unique=True,
        postgresql_where=sa.text("state = 'current'"),
    )
    op.create_table(
        "tournament_guests",
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_tournament_guests_tournament_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tournament_guests_user_id")
        ),
        sa.PrimaryKeyConstraint("tournament_id", "user_id", name=op.f("pk_tournament_guests")),
    )
    op.create_index(
        op.f("ix_tournament_guests_user_id"), "tournament_guests", ["user_id"], unique=False
    )
    op.create_table(
        "tournament_officers",
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_tournament_officers_tournament_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tournament_officers_user_id")
        ),
        sa.PrimaryKeyConstraint("tournament_id", "user_id", name=op.f("pk_tournament_officers")),
    )
    op.create_index(
        op.f("ix_tournament_officers_user_id"), "tournament_officers", ["user_id"], unique=False
    )
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "waiver_versions",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["uploads.id"], name=op.f("fk_waiver_versions_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["waiver_templates.id"], name=op.f("fk_waiver_versions_template_id")
        ),
        sa.PrimaryKeyConstraint("template_id", "version", name=op.f("pk_waiver_versions")),
    )
    op.create_index(
        op.f("ix_waiver_versions_file_id"), "waiver_versions", ["file_id"], unique=False
    )
    op.create_table(
        "attendance_records",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "present",
                "absent",
                "excused",
                name="attendancestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_attendance_records_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attendance_records_user_id")
        ),
        sa.PrimaryKeyConstraint("group_id", "date", "user_id", name=op.f("pk_attendance_records")),
    )
    op.create_index(
        op.f("ix_attendance_records_user_id_date"),
        "attendance_records",
        ["user_id", "date"],
        unique=False,
    )
    op.create_table(
        "balance_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "top_up",
                "payout",
                "payment",
                "refund",
                name="balanceentrykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("balance_cents", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents <> 0", name=op.f("ck_balance_entries_amount_not_zero")),
        sa.CheckConstraint(
            "balance_cents >= 0", name=op.f("ck_balance_entries_balance_not_negative")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_balance_entries_club_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_balance_entries_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_balance_entries_payment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_balance_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_balance_entries")),
        sa.UniqueConstraint(
            "club_id",
            "user_id",
            "sequence_number",
            name=op.f("uq_balance_entries_club_id_user_id_sequence_number"),
        ),
        sa.UniqueConstraint("payment_id", "kind", name=op.f("uq_balance_entries_payment_id_kind")),
    )
    op.create_index(
        op.f("ix_balance_entries_user_id"), "balance_entries", ["user_id"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "confirmed",
                "cancelled",
                "noshow",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("refund_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "athlete",
                "organizer",
                "hold_expired",
                "lane_reserved",
                "lane_removed",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status != 'held' OR hold_expires_at IS NOT NULL", name=op.f("ck_bookings_hold_expires")
        ),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_bookings_price_not_negative")),
        sa.CheckConstraint('start < "end"', name=op.f("ck_bookings_period_not_empty")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_bookings_club_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_bookings_created_by_id")
        ),
        sa.ForeignKeyConstraint(["lane_id"], ["lanes.id"], name=op.f("fk_bookings_lane_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_bookings_payment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_club_id_start"), "bookings", ["club_id", "start"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_index(op.f("ix_bookings_lane_id"), "bookings", ["lane_id"], unique=False)
    op.create_index(op.f("ix_bookings_user_id_end"), "bookings", ["user_id", "end"], unique=False)
    op.create_table(
        "drill_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drill_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_drill_assignments_coach_id")
        ),
        sa.ForeignKeyConstraint(
            ["drill_id"],
            ["drills.id"],
            name=op.f("fk_drill_assignments_drill_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_drill_assignments_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drill_assignments")),
        sa.UniqueConstraint(
            "drill_id", "user_id", name=op.f("uq_drill_assignments_drill_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_drill_assignments_user_id"), "drill_assignments", ["user_id"], unique=False
    )
    op.create_table(
        "drill_images",
        sa.Column("drill_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["drill_id"], ["drills.id"], name=op.f("fk_drill_images_drill_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_drill_images_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("drill_id", "upload_id", name=op.f("pk_drill_images")),
    )
    op.create_index(op.f("ix_drill_images_upload_id"), "drill_images", ["upload_id"], unique=False)
    op.create_table(
        "group_members",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_group_members_user_id")),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_group_members")),
    )
    op.create_index(op.f("ix_group_members_user_id"), "group_members", ["user_id"], unique=False)
    op.create_table(
        "license_reviews",
        sa.Column("license_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "verified",
                "pending",
                "rejected",
                "expired",
                name="documentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_license_reviews_club_id")),
        sa.ForeignKeyConstraint(
            ["license_id"],
            ["licenses.id"],
            name=op.f("fk_license_reviews_license_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_license_reviews_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("license_id", "club_id", name=op.f("pk_license_reviews")),
    )
    op.create_index(
        op.f("ix_license_reviews_club_id"), "license_reviews", ["club_id"], unique=False
    )
    op.create_table(
        "logistics_attachments",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["logistics_items.id"],
            name=op.f("fk_logistics_attachments_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_logistics_attachments_upload_id")
        ),
        sa.PrimaryKeyConstraint("item_id", "upload_id", name=op.f("pk_logistics_attachments")),
    )
    op.create_index(
        op.f("ix_logistics_attachments_upload_id"),
        "logistics_attachments",
        ["upload_id"],
        unique=False,
    )
    op.create_table(
        "match_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_a_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_b_id", sa.Uuid(), nullable=False),
        sa.Column("winner_id", sa.Uuid(), nullable=False),
        sa.Column("score_a_tenths", sa.Integer(), nullable=True),
        sa.Column("score_b_tenths", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "current",
                "replaced",
                "superseded",
                "late",
                name="scorestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entered_by_id", sa.Uuid(), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_a_id"], ["users.id"], name=op.f("fk_match_results_athlete_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["athlete_b_id"], ["users.id"], name=op.f("fk_match_results_athlete_b_id")
        ),
        sa.ForeignKeyConstraint(
            ["entered_by_id"], ["users.id"], name=op.f("fk_match_results_entered_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_results_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_match_results_tournament_id")
        ),
        sa.ForeignKeyConstraint(
            ["winner_id"], ["users.id"], name=op.f("fk_match_results_winner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_results")),
    )
    op.create_index(op.f("ix_match_results_match_id"), "match_results", ["match_id"], unique=False)
    op.create_index(
        op.f("ix_match_results_tournament_id"), "match_results", ["tournament_id"], unique=False
    )
    op.create_index(
        "uq_match_results_current_result",
        "match_results",
        ["match_id"],
        unique=True,
        postgresql_where=sa.text("state = 'current'"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "delivered",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column(
            "delivery_method",
            sa.Enum("collection", "shipping", name="deliverymethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("shipping_address", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reserved_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_orders_club_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_orders_created_by_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_orders_payment_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_orders_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_buyer_id_created_at_id"),
        "orders",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_club_id"), "orders", ["club_id"], unique=False)
    op.create_index(
        "ix_orders_pending_payment",
        "orders",
        ["reserved_until"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_index(
        op.f("ix_orders_seller_id_created_at_id"),
        "orders",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_seller_id_status_paid_at"),
        "orders",
        ["seller_id", "status", "paid_at"],
        unique=False,
    )
    op.create_table(
        "practice_feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_practice_feedback_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["practice_sessions.id"],
            name=op.f("fk_practice_feedback_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_feedback")),
    )
    op.create_index(
        op.f("ix_practice_feedback_author_id"), "practice_feedback", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_practice_feedback_session_id"), "practice_feedback", ["session_id"], unique=False
    )
    op.create_table(
        "product_images",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_product_images_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_product_images_upload_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "position", name=op.f("pk_product_images")),
    )
    op.create_index(
        op.f("ix_product_images_upload_id"), "product_images", ["upload_id"], unique=False
    )
    op.create_table(
        "profile_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("is_from_organizer", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_profile_invitations_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_invitations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_profile_invitations_token_hash")),
    )
    op.create_index(
        op.f("ix_profile_invitations_membership_id"),
        "profile_invitations",
        ["membership_id"],
        unique=False,
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "confirmed",
                "waitlist",
                "withdrawn",
                name="registrationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("division", sa.Text(), nullable=True),
        sa.Column("home_club", sa.Text(), nullable=False),
        sa.Column("start_number", sa.Integer(), nullable=True),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "result_status",
            sa.Enum("dns", "dnf", "dsq", name="resultstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("is_out_of_competition", sa.Boolean(), nullable=False),
        sa.Column("shoot_off_tenths", sa.Integer(), nullable=True),
        sa.Column("imported_inner_ten_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status != 'pending_payment' OR expires_at IS NOT NULL",
            name=op.f("ck_registrations_pending_entry_expires"),
        ),
        sa.CheckConstraint("fee_cents >= 0", name=op.f("ck_registrations_fee_not_negative")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_registrations_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_registrations_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_registrations_tournament_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint(
            "tournament_id",
            "start_number",
            name=op.f("uq_registrations_tournament_id_start_number"),
        ),
    )
    op.create_index(
        op.f("ix_registrations_expires_at"),
        "registrations",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_index(
        op.f("ix_registrations_payment_id"), "registrations", ["payment_id"], unique=False
    )
    op.create_index(op.f("ix_registrations_user_id"), "registrations", ["user_id"], unique=False)
    op.create_index(
        "uq_registrations_active_entry",
        "registrations",
        ["tournament_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status != 'withdrawn'"),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "direct",
                "group",
                "club",
                "tournament",
                name="threadkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("tournament_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'direct') = (first_user_id IS NOT NULL AND second_user_id IS NOT NULL) AND (kind = 'group') = (group_id IS NOT NULL) AND (kind = 'tournament') = (tournament_id IS NOT NULL)",
            name=op.f("ck_threads_subject_matches_kind"),
        ),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_threads_parties_ordered")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_threads_club_id")),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["users.id"], name=op.f("fk_threads_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_threads_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["users.id"], name=op.f("fk_threads_second_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_threads_tournament_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "club_id",
            "first_user_id",
            "second_user_id",
            name=op.f("uq_threads_club_id_first_user_id_second_user_id"),
        ),
        sa.UniqueConstraint("group_id", name=op.f("uq_threads_group_id")),
        sa.UniqueConstraint("tournament_id", name=op.f("uq_threads_tournament_id")),
    )
    op.create_index(
        "uq_threads_club",
        "threads",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'club'"),
    )
    op.create_table(
        "waiver_signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("signer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("digital", "paper", name="signaturemethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("signed_name", sa.Text(), nullable=False),
        sa.Column("signed_on", sa.Date(), nullable=False),
        sa.Column("pdf_sha256", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["uploads.id"], name=op.f("fk_waiver_signatures_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["signer_id"], ["users.id"], name=op.f("fk_waiver_signatures_signer_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "version"],
            ["waiver_versions.template_id", "waiver_versions.version"],
            name=op.f("fk_waiver_signatures_template_id_version"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["waiver_templates.id"], name=op.f("fk_waiver_signatures_template_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waiver_signatures_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiver_signatures")),
    )
    op.create_index(
        op.f("ix_waiver_signatures_file_id"), "waiver_signatures", ["file_id"], unique=False
    )
    op.create_index(
        op.f("ix_waiver_signatures_signer_id"), "waiver_signatures", ["signer_id"], unique=False
    )
    op.create_index(
        op.f("ix_waiver_signatures_template_id_version_signed_on_user_id"),
        "waiver_signatures",
        ["template_id", "version", "signed_on", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waiver_signatures_user_id_template_id"),
        "waiver_signatures",
        ["user_id", "template_id"],
        unique=False,
    )
    op.create_table(
        "lane_reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "booking",
                "block",
                "relay",
                "match",
                name="reservationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("lane_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            using="gist",
            name="ex_lane_reservations_overlap",
        ),
        sa.CheckConstraint(
            "(kind = 'booking') = (booking_id IS NOT NULL)",
            name=op.f("ck_lane_reservations_booking_has_id"),
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_lane_reservations_period_not_empty")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_lane_reservations_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["lane_id"], ["lanes.id"], name=op.f("fk_lane_reservations_lane_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lane_reservations")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_lane_reservations_booking_id")),
    )
    op.create_index(
        op.f("ix_lane_reservations_owner_id"),
        "lane_reservations",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("owner_id IS NOT NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("text", "invite", "practice", name="messagekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=True),
        sa.Column("practice_session_id", sa.Uuid(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_session_id"],
            ["practice_sessions.id"],
            name=op.f("fk_messages_practice_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_messages_tournament_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_practice_session_id"), "messages", ["practice_session_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_sender_id_created_at"),
        "messages",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_tournament_id"), "messages", ["tournament_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_order_lines_quantity_positive")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "product_id", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_product_id"), "order_lines", ["product_id"], unique=False)
    op.create_table(
        "relay_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("relay_id", sa.Uuid(), nullable=False),
        sa.Column("lane_id", sa.Uuid(), nullable=False),
        sa.Column("lane_index", sa.Integer(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lane_id"], ["lanes.id"], name=op.f("fk_relay_assignments_lane_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_relay_assignments_registration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["relay_id"],
            ["relays.id"],
            name=op.f("fk_relay_assignments_relay_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_relay_assignments")),
        sa.UniqueConstraint(
            "registration_id",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_relay_assignments_registration_id"),
        ),
        sa.UniqueConstraint(
            "relay_id", "lane_id", name=op.f("uq_relay_assignments_relay_id_lane_id")
        ),
    )
    op.create_index(
        op.f("ix_relay_assignments_lane_id"), "relay_assignments", ["lane_id"], unique=False
    )
    op.create_table(
        "stock_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("resulting_stock", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "restock",
                "sale",
                "correction",
                name="adjustmentreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("delta <> 0", name=op.f("ck_stock_adjustments_delta_not_zero")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_stock_adjustments_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_stock_adjustments_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_stock_adjustments_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_adjustments")),
        sa.UniqueConstraint(
            "order_id",
            "product_id",
            "reason",
            name=op.f("uq_stock_adjustments_order_id_product_id_reason"),
        ),
    )
    op.create_index(
        op.f("ix_stock_adjustments_product_id_created_at_id"),
        "stock_adjustments",
        ["product_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "thread_states",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_states_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_states_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_states")),
    )
    op.create_index(op.f("ix_thread_states_user_id"), "thread_states", ["user_id"], unique=False)
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "inappropriate",
                "spam",
                "prohibited_item",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column(
            "resolution",
            sa.Enum("dismissed", "removed", name="reportresolution", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("resolver_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_content_reports_author_id")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_content_reports_club_id")),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_content_reports_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_content_reports_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_content_reports_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolver_id"], ["users.id"], name=op.f("fk_content_reports_resolver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_reports")),
    )
    op.create_index(
        op.f("ix_content_reports_author_id"), "content_reports", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_reports_club_id_resolution_created_at"),
        "content_reports",
        ["club_id", "resolution", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_reports_message_id"), "content_reports", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_reports_product_id"), "content_reports", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_reports_reporter_id"), "content_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "invite_responses",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("accepted", "declined", name="inviteanswer", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_invite_responses_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invite_responses_user_id")
        ),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_invite_responses")),
    )
    op.create_index(
        op.f("ix_invite_responses_user_id"), "invite_responses", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_invite_responses_user_id"), table_name="invite_responses")
    op.drop_table("invite_responses")
    op.drop_index(op.f("ix_content_reports_reporter_id"), table_name="content_reports")
    op.drop_index(op.f("ix_content_reports_product_id"), table_name="content_reports")
    op.drop_index(op.f("ix_content_reports_message_id"), table_name="content_reports")
    op.drop_index(
        op.f("ix_content_reports_club_id_resolution_created_at"), table_name="content_reports"
    )
    op.drop_index(op.f("ix_content_reports_author_id"), table_name="content_reports")
    op.drop_table("content_reports")
    op.drop_index(op.f("ix_thread_states_user_id"), table_name="thread_states")
    op.drop_table("thread_states")
    op.drop_index(
        op.f("ix_stock_adjustments_product_id_created_at_id"), table_name="stock_adjustments"
    )
    op.drop_table("stock_adjustments")
    op.drop_index(op.f("ix_relay_assignments_lane_id"), table_name="relay_assignments")
    op.drop_table("relay_assignments")
    op.drop_index(op.f("ix_order_lines_product_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_messages_tournament_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_sender_id_created_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_practice_session_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_lane_reservations_owner_id"),
        table_name="lane_reservations",
        postgresql_where=sa.text("owner_id IS NOT NULL"),
    )
    op.drop_table("lane_reservations")
    op.drop_index(op.f("ix_waiver_signatures_user_id_template_id"), table_name="waiver_signatures")
    op.drop_index(
        op.f("ix_waiver_signatures_template_id_version_signed_on_user_id"),
        table_name="waiver_signatures",
    )
    op.drop_index(op.f("ix_waiver_signatures_signer_id"), table_name="waiver_signatures")
    op.drop_index(op.f("ix_waiver_signatures_file_id"), table_name="waiver_signatures")
    op.drop_table("waiver_signatures")
    op.drop_index(
        "uq_threads_club", table_name="threads", postgresql_where=sa.text("kind = 'club'")
    )
    op.drop_table("threads")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        "uq_registrations_active_entry",
        table_name="registrations",
        postgresql_where=sa.text("status != 'withdrawn'"),
    )
    op.drop_index(op.f("ix_registrations_user_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_payment_id"), table_name="registrations")
    op.drop_index(
        op.f("ix_registrations_expires_at"),
        table_name="registrations",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_table("registrations")
    op.drop_index(op.f("ix_profile_invitations_membership_id"), table_name="profile_invitations")
    op.drop_table("profile_invitations")
    op.drop_index(op.f("ix_product_images_upload_id"), table_name="product_images")
    op.drop_table("product_images")
    op.drop_index(op.f("ix_practice_feedback_session_id"), table_name="practice_feedback")
    op.drop_index(op.f("ix_practice_feedback_author_id"), table_name="practice_feedback")
    op.drop_table("practice_feedback")
    op.drop_index(op.f("ix_orders_seller_id_status_paid_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_seller_id_created_at_id"), table_name="orders")
    op.drop_index(
        "ix_orders_pending_payment",
        table_name="orders",
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.drop_index(op.f("ix_orders_club_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_buyer_id_created_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "uq_match_results_current_result",
        table_name="match_results",
        postgresql_where=sa.text("state = 'current'"),
    )
    op.drop_index(op.f("ix_match_results_tournament_id"), table_name="match_results")
    op.drop_index(op.f("ix_match_results_match_id"), table_name="match_results")
    op.drop_table("match_results")
    op.drop_index(op.f("ix_logistics_attachments_upload_id"), table_name="logistics_attachments")
    op.drop_table("logistics_attachments")
    op.drop_index(op.f("ix_license_reviews_club_id"), table_name="license_reviews")
    op.drop_table("license_reviews")
    op.drop_index(op.f("ix_group_members_user_id"), table_name="group_members")
    op.drop_table("group_members")
    op.drop_index(op.f("ix_drill_images_upload_id"), table_name="drill_images")
    op.drop_table("drill_images")
    op.drop_index(op.f("ix_drill_assignments_user_id"), table_name="drill_assignments")
    op.drop_table("drill_assignments")
    op.drop_index(op.f("ix_bookings_user_id_end"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_lane_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_hold_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("status = 'held'"),
    )
    op.drop_index(op.f("ix_bookings_club_id_start"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_balance_entries_user_id"), table_name="balance_entries")
    op.drop_table("balance_entries")
    op.drop_index(op.f("ix_attendance_records_user_id_date"), table_name="attendance_records")
    op.drop_table("attendance_records")
    op.drop_index(op.f("ix_waiver_versions_file_id"), table_name="waiver_versions")
    op.drop_table("waiver_versions")
    op.drop_index(op.f("ix_user_blocks_blocked_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index(op.f("ix_tournament_officers_user_id"), table_name="tournament_officers")
    op.drop_table("tournament_officers")
    op.drop_index(op.f("ix_tournament_guests_user_id"), table_name="tournament_guests")
    op.drop_table("tournament_guests")
    op.drop_index(
        "uq_score_entries_current_score",
        table_name="score_entries",
        postgresql_where=sa.text("state = 'current'"),
    )
    op.drop_index(op.f("ix_score_entries_user_id"), table_name="score_entries")
    op.drop_index(op.f("ix_score_entries_tournament_id_created_at_id"), table_name="score_entries")
    op.drop_table("score_entries")
    op.drop_table("relays")
    op.drop_index(op.f("ix_products_seller_id_status_title_id"), table_name="products")
    op.drop_index(op.f("ix_products_club_id_status_price_cents_id"), table_name="products")
    op.drop_index(op.f("ix_products_club_id_status_created_at_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(
        op.f("ix_practice_sessions_user_id_date_created_at_id"),
        table_name="practice_sessions",
        postgresql_include=["discipline", "status", "total_tenths", "shot_count"],
    )
    op.drop_index(op.f("ix_practice_sessions_lane_id"), table_name="practice_sessions")
    op.drop_table("practice_sessions")
    op.drop_index(op.f("ix_penalties_user_id"), table_name="penalties")
    op.drop_index(op.f("ix_penalties_tournament_id_user_id_series"), table_name="penalties")
    op.drop_table("penalties")
    op.drop_index(
        "uq_payments_active_purchase",
        table_name="payments",
        postgresql_where=sa.text("status IN ('approved', 'captured')"),
    )
    op.drop_index(op.f("ix_payments_seller_id"), table_name="payments")
    op.drop_index(
        "ix_payments_refund_due", table_name="payments", postgresql_where=sa.text("is_refund_due")
    )
    op.drop_index(op.f("ix_payments_provider_ref"), table_name="payments")
    op.drop_index(op.f("ix_payments_payer_id_created_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_club_id_status_created_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_club_id_created_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_club_id_captured_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_password_reset_tokens_user_id"), table_name="password_reset_tokens")
    op.drop_table("password_reset_tokens")
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_matches_athlete_b_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_athlete_a_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_logistics_items_tournament_id"), table_name="logistics_items")
    op.drop_index(op.f("ix_logistics_items_owner_id"), table_name="logistics_items")
    op.drop_table("logistics_items")
    op.drop_index(op.f("ix_licenses_file_id"), table_name="licenses")
    op.drop_index(op.f("ix_licenses_expires_on"), table_name="licenses")
    op.drop_table("licenses")
    op.drop_index(op.f("ix_lane_rules_lane_id"), table_name="lane_rules")
    op.drop_index(op.f("ix_lane_rules_certification_type_id"), table_name="lane_rules")
    op.drop_table("lane_rules")
    op.drop_index(
        op.f("ix_inbox_entries_user_id_created_at_notification_id"), table_name="inbox_entries"
    )
    op.drop_table("inbox_entries")
    op.drop_index(op.f("ix_groups_coach_id"), table_name="groups")
    op.drop_index(op.f("ix_groups_club_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_index(op.f("ix_federated_identities_user_id"), table_name="federated_identities")
    op.drop_table("federated_identities")
    op.drop_index(op.f("ix_drills_club_id_created_at_id"), table_name="drills")
    op.drop_index(op.f("ix_drills_author_id"), table_name="drills")
    op.drop_table("drills")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_check_ins_user_id"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_club_id_created_at_id"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_certifications_user_id"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_file_id"), table_name="certifications")
    op.drop_index(
        op.f("ix_certifications_certification_type_id_review_status"), table_name="certifications"
    )
    op.drop_table("certifications")
    op.drop_index(op.f("ix_blocked_lanes_lane_id"), table_name="blocked_lanes")
    op.drop_table("blocked_lanes")
    op.drop_index(op.f("ix_athlete_links_club_id"), table_name="athlete_links")
    op.drop_index(op.f("ix_athlete_links_athlete_id"), table_name="athlete_links")
    op.drop_table("athlete_links")
    op.drop_index(op.f("ix_waiver_templates_club_id"), table_name="waiver_templates")
    op.drop_table("waiver_templates")
    op.drop_table("users")
    op.drop_index(op.f("ix_tournaments_club_id_start_date"), table_name="tournaments")
    op.drop_table("tournaments")
    op.drop_table("payment_settings")
    op.drop_index(op.f("ix_opening_periods_club_id"), table_name="opening_periods")
    op.drop_table("opening_periods")
    op.drop_index(op.f("ix_notifications_club_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_lanes_club_id"), table_name="lanes")
    op.drop_table("lanes")
    op.drop_index(op.f("ix_lane_blocks_club_id"), table_name="lane_blocks")
    op.drop_table("lane_blocks")
    op.drop_index(op.f("ix_club_exports_club_id"), table_name="club_exports")
    op.drop_table("club_exports")
    op.drop_table("certification_types")
    op.drop_table("booking_policies")
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_mail_outbox_next_attempt_at"), table_name="mail_outbox")
    op.drop_table("mail_outbox")
    op.drop_table("clubs")
