"""The blueprints of every feature."""

from tenring.auth import routes as auth
from tenring.bookings import routes as bookings
from tenring.check_in import routes as check_in
from tenring.checkout import routes as checkout
from tenring.clubs import routes as clubs
from tenring.coaching import routes as coaching
from tenring.disciplines import routes as disciplines
from tenring.eligibility import routes as eligibility
from tenring.home import routes as home
from tenring.lanes import routes as lanes
from tenring.logistics import routes as logistics
from tenring.marketplace import routes as marketplace
from tenring.member_admin import routes as member_admin
from tenring.messaging import routes as messaging
from tenring.moderation import routes as moderation
from tenring.notifications import routes as notifications
from tenring.payments import routes as payments
from tenring.privacy import routes as privacy
from tenring.reports import routes as reports
from tenring.results import routes as results
from tenring.tournaments import routes as tournaments
from tenring.training import routes as training
from tenring.uploads import routes as uploads
from tenring.users import routes as users

BLUEPRINTS = [
    *auth.blueprints,
    *bookings.blueprints,
    *check_in.blueprints,
    *checkout.blueprints,
    *clubs.blueprints,
    *coaching.blueprints,
    *disciplines.blueprints,
    *eligibility.blueprints,
    *home.blueprints,
    *lanes.blueprints,
    *logistics.blueprints,
    *marketplace.blueprints,
    *member_admin.blueprints,
    *messaging.blueprints,
    *moderation.blueprints,
    *notifications.blueprints,
    *payments.blueprints,
    *privacy.blueprints,
    *reports.blueprints,
    *results.blueprints,
    *tournaments.blueprints,
    *training.blueprints,
    *uploads.blueprints,
    *users.blueprints,
]
