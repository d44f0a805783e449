from tenring.eligibility.waivers import signature_routes

blueprints = [signature_routes.blueprint]
