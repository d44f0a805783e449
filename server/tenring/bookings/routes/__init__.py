from tenring.bookings.routes import bookings, range_admin

blueprints = [bookings.blueprint, range_admin.blueprint]
